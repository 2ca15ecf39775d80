import { readAliases, readHouseNumber, readNames, readPhone, readWebsite } from '../../../scripts/geo/readTags.js';

it('prefers name:ckb to name:ku', () => {
  expect(readNames({ name: 'أربيل', 'name:ku': 'ئەربیل', 'name:ckb': 'هەولێر' }).ku).toBe('هەولێر');
});

it('keeps a Latin-script name:ku for searching only', () => {
  const tags = { name: 'أربيل', 'name:ku': 'Hewlêr' };

  expect([readNames(tags), readAliases(tags)]).toEqual([{ local: 'أربيل' }, ['Hewlêr']]);
});

it('uses a translation as the local name when name is missing', () => {
  expect(readNames({ 'name:en': 'Erbil' })).toEqual({ local: 'Erbil' });
});

it.each([
  ['+49 6221 4569-0', '+49 6221 4569-0'],
  ['٠٧٧٠٠٠٠٠١٠٠', '07700000100'],
  ['07700000100;07700000101', '07700000100'],
  ['07700000100 - 07700000101', '07700000100'],
  ['104', '104'],
  ['*21*123#', undefined],
  ['none', undefined],
])('reads the phone tag %s as %s', (phone, expected) => {
  expect(readPhone({ phone })).toBe(expected);
});

it.each([
  ['http://shop.example/tyres', 'http://shop.example/tyres'],
  ['www.shop.example', 'https://www.shop.example/'],
  ['javascript:alert(1)', undefined],
  ['agadar://report/1', undefined],
  ['owner@shop.example', undefined],
  ['see Facebook', undefined],
])('reads the website tag %s as %s', (website, expected) => {
  expect(readWebsite({ website })).toBe(expected);
});

it.each([
  ['29a', '29a'],
  ['11;13', '11, 13'],
  ['محلة 323', undefined],
  ['07700000100', undefined],
])('reads the house number %s as %s', (houseNumber, expected) => {
  expect(readHouseNumber({ 'addr:housenumber': houseNumber })).toBe(expected);
});
