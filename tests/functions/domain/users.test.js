import fc from 'fast-check';
import { displayNameSchema, normalizeDisplayName } from '../../../functions/src/domain/users.js';

describe('displayNameSchema', () => {
  it.each(['Jo', 'أبو حسن', 'هه\u200cولێر', 'Çağrı', '李明', '<b>Mia</b>', '𠮷'.repeat(30)])('keeps %j', (name) => {
    expect(displayNameSchema.parse(name)).toBe(name);
  });

  it.each([
    ['  Lena \n Berg ', 'Lena Berg'],
    ['\u202eLena', 'Lena'],
    ['Jo\u0308rg', 'Jörg'],
  ])('normalises %j to %j', (text, expectedName) => {
    expect(displayNameSchema.parse(text)).toBe(expectedName);
  });

  it.each([
    [' J ', 'displayName.tooShort'],
    ['𠮷', 'displayName.tooShort'],
    ['a'.repeat(31), 'displayName.tooLong'],
    ['\u200b\u200b', 'displayName.letterMissing'],
  ])('refuses %j with %s', (text, expectedMessage) => {
    expect(displayNameSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
  });
});

it('normalises a display name idempotently', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }).map(normalizeDisplayName), (name) => normalizeDisplayName(name) === name),
  );
});
