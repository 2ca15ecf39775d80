import lookUpTimeZone from '@photostructure/tz-lookup';
import { groupByKey, sortByValue } from '../../functions/src/core/collections.js';
import { getDistanceM } from '../../functions/src/domain/geometry.js';
import { getDefaultAreaRadiusM, getLandmarkProminence, getPoiCategory } from './classifyFeature.js';
import { mergeNodesIntoOutlines } from './mergeFeatures.js';
import {
  readAliases,
  readHouseNumber,
  readNames,
  readOpeningHours,
  readPhone,
  readPostalNames,
  readStreetName,
  readWebsite,
} from './readTags.js';

function createEntry({ id, tags, center }) {
  return { id, names: readNames(tags), aliases: readAliases(tags), postalNames: readPostalNames([tags]), ...center };
}

/** Without a house number, `addr:street` is often free text, and the nearest mapped street is more reliable. */
function readTaggedAddress(tags) {
  const houseNumber = readHouseNumber(tags);
  const streetName = readStreetName(tags);
  return houseNumber && streetName ? { houseNumber, street: { local: streetName } } : undefined;
}

/** Returns half the side of the square that is as large as the box. */
function getBoxRadiusM([west, south, east, north]) {
  const corner = { lat: south, lng: west };
  const widthM = getDistanceM(corner, { lat: south, lng: east });
  const heightM = getDistanceM(corner, { lat: north, lng: west });
  return Math.round(Math.sqrt(widthM * heightM) / 2);
}

function getTimeZone({ center }) {
  return lookUpTimeZone(center.lat, center.lng);
}

function findMostFrequentCountryCode(features) {
  const featuresByCode = groupByKey(features, ({ tags }) => tags['addr:country'].toLowerCase());
  return sortByValue([...featuresByCode.keys()], (code) => featuresByCode.get(code).length).at(-1);
}

/** Returns each time zone's most frequent `addr:country`. It selects the public holidays of opening hours. */
export function findCountryCodesByTimeZone(features) {
  const taggedFeatures = features.filter(({ tags }) => /^[a-z]{2}$/i.test(tags['addr:country'] ?? ''));
  const countryCodesByTimeZone = new Map();
  for (const [timeZone, zoneFeatures] of groupByKey(taggedFeatures, getTimeZone)) {
    countryCodesByTimeZone.set(timeZone, findMostFrequentCountryCode(zoneFeatures));
  }
  return countryCodesByTimeZone;
}

export function buildAreas(features) {
  return mergeNodesIntoOutlines(features).map((feature) => ({
    ...createEntry(feature),
    // A numbered area ("Mahalla 617") means little without the named area around it.
    isBlock: feature.tags.place === 'city_block' || /\p{Nd}{3}/u.test(readNames(feature.tags).local),
    radiusM: feature.outline ? getBoxRadiusM(feature.box) : getDefaultAreaRadiusM(feature.tags),
    outline: feature.outline,
  }));
}

export function buildLandmarks(features) {
  return features.map((feature) => ({
    ...createEntry(feature),
    address: readTaggedAddress(feature.tags),
    prominence: getLandmarkProminence(feature.tags),
  }));
}

export function buildPois(features, countryCodesByTimeZone) {
  const featuresByCategory = groupByKey(features, ({ tags }) => getPoiCategory(tags));
  return [...featuresByCategory].flatMap(([category, categoryFeatures]) =>
    mergeNodesIntoOutlines(categoryFeatures).map((feature) => ({
      ...createEntry(feature),
      category,
      address: readTaggedAddress(feature.tags),
      phone: readPhone(feature.tags),
      website: readWebsite(feature.tags),
      openingHours: readOpeningHours(feature.tags),
      timeZone: getTimeZone(feature),
      countryCode: countryCodesByTimeZone.get(getTimeZone(feature)),
    })),
  );
}
