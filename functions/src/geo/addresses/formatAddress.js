import { DEFAULT_LANGUAGE_CODE } from '../../domain/languages.js';
import { isArabicScript, selectName } from '../names.js';

/** An Iraqi street name such as `617-36` stands for mahalla (district) 617, zuqaq (lane) 36. */
const IRAQI_STREET_NAME = /^(\d{3}) ?- ?(\d{1,3})$/;
const MAHALLA_NAME = /^محل[ةه] ?(?=\d+$)/;
const LABELS = {
  ar: { mahalla: 'محلة', zuqaq: 'زقاق', house: 'دار' },
  ku: { mahalla: 'گەڕەکی', zuqaq: 'کۆڵانی', house: 'خانووی' },
  de: { mahalla: 'Mahalla', zuqaq: 'Zuqaq', house: 'Haus' },
  en: { mahalla: 'Mahalla', zuqaq: 'Zuqaq', house: 'House' },
  tr: { mahalla: 'Mahalle', zuqaq: 'Sokak', house: 'No.' },
};

function getLabels(language) {
  return LABELS[language] ?? LABELS[DEFAULT_LANGUAGE_CODE];
}

function formatAreaName(names, language) {
  return selectName(names, language).replace(MAHALLA_NAME, `${getLabels(language).mahalla} `);
}

function listStreetParts(streetName, houseNumber, language) {
  const labels = getLabels(language);
  const [, mahalla, zuqaq] = IRAQI_STREET_NAME.exec(streetName) ?? [];
  const streetParts = mahalla ? [`${labels.mahalla} ${mahalla}`, `${labels.zuqaq} ${zuqaq}`] : [streetName];
  if (!houseNumber) return streetParts;
  const needsHouseLabel = isArabicScript(streetName) || /\d$/.test(streetName);
  return needsHouseLabel ? [...streetParts, `${labels.house} ${houseNumber}`] : [`${streetName} ${houseNumber}`];
}

/** Returns one line in `language`, or `null` without any part. All parts but `houseNumber` are names by language. */
export function formatAddress({ houseNumber, street, block, locality }, language) {
  const streetParts = street ? listStreetParts(selectName(street, language), houseNumber, language) : [];
  const areaParts = [block, locality].filter(Boolean).map((names) => formatAreaName(names, language));
  const parts = [...new Set([...streetParts, ...areaParts])];
  if (parts.length === 0) return null;
  return parts.join(isArabicScript(parts[0]) ? '، ' : ', ');
}
