import { emailSchema, signInCodeSchema } from '../../../functions/src/domain/signIn.js';

describe('signInCodeSchema', () => {
  it.each(['123456', '١٢٣٤٥٦', '۱۲۳۴۵۶', '123 456', '123-456', '\u200f123456\u200e\n'])(
    'reads %j as 123456',
    (text) => {
      expect(signInCodeSchema.parse(text)).toBe('123456');
    },
  );

  it.each(['', '12345', '1234567', 'abcdef'])('names the length as the fault of %j', (text) => {
    expect(signInCodeSchema.safeParse(text).error.issues[0].message).toBe('signIn.codeIncomplete');
  });
});

describe('emailSchema', () => {
  it.each([
    [' Lena@Example.COM ', 'lena@example.com'],
    ['lena@example. com', 'lena@example.com'],
    ['\u202alena@example.com\u202c', 'lena@example.com'],
    ['ali١٩٩٠@example.com', 'ali1990@example.com'],
    ['İbrahim@example.com', 'ibrahim@example.com'],
    ["o'neil+road@example.com", "o'neil+road@example.com"],
  ])('reads %j as %s', (text, expectedEmail) => {
    expect(emailSchema.parse(text)).toBe(expectedEmail);
  });

  it.each(['', 'lena', 'lena@example', 'lena@example,com'])('names the format as the fault of %j', (text) => {
    expect(emailSchema.safeParse(text).error.issues[0].message).toBe('signIn.emailInvalid');
  });
});
