// These functions are the allowlist: no other tag value reaches a region. Each returns `undefined` for no value.
import { LANGUAGE_CODES } from '../../functions/src/domain/languages.js';
import { normalizeDigits, removeDirectionMarks } from '../../functions/src/domain/text.js';
import { isArabicScript } from '../../functions/src/geo/names.js';

const TRANSLATED_ALIAS_KEYS = ['alt_name', 'official_name', 'short_name', 'loc_name', 'old_name'];
const LANGUAGE_SUFFIXES = ['', ...LANGUAGE_CODES.map((language) => `:${language}`), ':ckb'];
const ALIAS_KEYS = [
  ...TRANSLATED_ALIAS_KEYS.flatMap((key) => LANGUAGE_SUFFIXES.map((suffix) => key + suffix)),
  'int_name',
  'name:ku',
  'name:ar-Latn',
  'brand',
];
/** Mappers also put descriptions and phone numbers in this tag: text without digits, words, or long numbers. */
const INVALID_HOUSE_NUMBER = /^\D*$|\p{L}{2}|\d{6}/u;
const PHONE_NUMBER = /^\+?[\d(][\d ()./-]+\d$/;

function cleanText(text = '') {
  return removeDirectionMarks(text).replace(/\s+/g, ' ').trim() || undefined;
}

function listDistinctTexts(texts) {
  const distinctTexts = [...new Set(texts.map((text) => cleanText(text)).filter(Boolean))];
  return distinctTexts.length > 0 ? distinctTexts : undefined;
}

/** The app's `ku` is Sorani, which is tagged `ckb`. `name:ku` is often Kurmanji, in Latin script. */
function readTranslatedName(tags, language) {
  if (language !== 'ku') return cleanText(tags[`name:${language}`]);
  return cleanText([tags['name:ckb'], tags['name:ku']].find((name) => name && isArabicScript(name)));
}

/** Returns `{ local }`, with one more property for each of the app's languages whose name differs from it. */
export function readNames(tags) {
  const translations = LANGUAGE_CODES.map((language) => [language, readTranslatedName(tags, language)]).filter(
    ([, name]) => name,
  );
  const local = cleanText(tags.name) ?? translations[0]?.[1] ?? cleanText(tags.brand);
  return local && { local, ...Object.fromEntries(translations.filter(([, name]) => name !== local)) };
}

/** Returns the names that a search accepts but does not show. */
export function readAliases(tags) {
  const names = Object.values(readNames(tags) ?? {});
  const aliases = ALIAS_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);
  return listDistinctTexts(aliases.filter((alias) => !names.includes(alias)));
}

/** Motorways have a number ("A 5") and no name. Bare digits would read as a house number, and are left out. */
export function readRoadName(tags) {
  const roadNumber = cleanText(tags.ref?.split(';')[0]) ?? '';
  return readNames(tags)?.local ?? (/\D/.test(roadNumber) ? roadNumber : undefined);
}

export function readHouseNumber(tags) {
  const houseNumber = normalizeDigits(tags['addr:housenumber'] ?? '');
  return INVALID_HOUSE_NUMBER.test(houseNumber) ? undefined : cleanText(houseNumber.replaceAll(';', ', '));
}

export function readStreetName(tags) {
  return cleanText(tags['addr:street'] ?? tags['addr:place']);
}

/** Returns the distinct postcodes and cities in a list of tag sets. */
export function readPostalNames(tagSets) {
  return listDistinctTexts(tagSets.flatMap((tags) => [tags['addr:postcode'], tags['addr:city']]));
}

export function readOpeningHours(tags) {
  return cleanText(normalizeDigits(tags.opening_hours ?? ''));
}

/** Returns the first number of the list. Besides `;`, mappers separate full numbers with a slash, hyphen or space. */
export function readPhone(tags) {
  const phoneList = normalizeDigits(tags.phone ?? tags['contact:phone'] ?? tags['contact:mobile'] ?? '');
  const phones = phoneList.split(/[;,،]|(?<=\d{10})[ /-]+(?=\+|\d{10})/).map((phone) => cleanText(phone));
  return phones.find((phone) => phone && PHONE_NUMBER.test(phone));
}

/** Returns an http or https URL. The phone opens this value, so other schemes and embedded credentials are dropped. */
export function readWebsite(tags) {
  const text = cleanText((tags.website ?? tags['contact:website'])?.split(';')[0]) ?? '';
  const url = URL.parse(text) ?? URL.parse(`https://${text}`);
  const isWebUrl = url && ['http:', 'https:'].includes(url.protocol) && url.hostname.includes('.') && !url.username;
  return isWebUrl ? url.href : undefined;
}
