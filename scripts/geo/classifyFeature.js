import { readHouseNumber, readNames, readStreetName } from './readTags.js';

const POI_TAGS = {
  fuel: { amenity: 'fuel' },
  charging: { amenity: 'charging_station' },
  car_repair: { shop: 'car_repair' },
  tyres: { shop: 'tyres' },
  car_wash: { amenity: 'car_wash' },
  parking: { amenity: 'parking' },
  hospital: { amenity: 'hospital', healthcare: 'hospital' },
  pharmacy: { amenity: 'pharmacy', healthcare: 'pharmacy' },
  police: { amenity: 'police' },
};
/** On a hospital or a police station, `access` describes the grounds, and the service is still public. */
const ACCESS_CONTROLLED_CATEGORIES = ['parking', 'fuel', 'charging', 'car_wash'];
const PRIVATE_ACCESS_VALUES = ['private', 'no', 'permit', 'restricted', 'residents', 'employees'];
const PRIVATE_PARKING_TYPES = ['carports', 'garage_boxes', 'sheds'];

/** The assumed extent of an area that is mapped without an outline, by its `place` tag. */
const AREA_RADII_M = new Map([
  ['city_block', 200],
  ['hamlet', 500],
  ['neighbourhood', 1500],
  ['quarter', 1500],
  ['suburb', 1500],
  ['village', 1500],
  ['borough', 3000],
  ['town', 4000],
  ['city', 20_000],
]);
/** Municipalities are level 8 in most countries; higher levels are their parts. */
const MIN_AREA_ADMIN_LEVEL = 8;

const NON_ROAD_HIGHWAYS = ['proposed', 'abandoned', 'razed', 'platform', 'bus_stop', 'rest_area', 'services'];
const PATH_HIGHWAYS = ['footway', 'path', 'steps', 'track', 'cycleway', 'bridleway'];
/** Other relations, such as bus routes, have no single position. */
const LOCATED_RELATION_TYPES = ['multipolygon', 'boundary', 'site', 'building'];
const MINOR_LANDMARK_KEYS = ['highway', 'public_transport', 'railway', 'information', 'power'];

export function getPoiCategory(tags) {
  const hasAnyTag = (category) => Object.entries(POI_TAGS[category]).some(([key, value]) => tags[key] === value);
  return Object.keys(POI_TAGS).find(hasAnyTag);
}

function isPrivatePoi(category, tags) {
  const isRestricted = PRIVATE_ACCESS_VALUES.includes(tags.access) || PRIVATE_PARKING_TYPES.includes(tags.parking);
  return isRestricted && ACCESS_CONTROLLED_CATEGORIES.includes(category);
}

function isArea(tags) {
  return (
    AREA_RADII_M.has(tags.place) ||
    (tags.boundary === 'administrative' && Number(tags.admin_level) >= MIN_AREA_ADMIN_LEVEL)
  );
}

/** Returns 0 for a boundary that the extract clips: its extent is unknown, so no address should name it. */
export function getDefaultAreaRadiusM(tags) {
  return AREA_RADII_M.get(tags.place) ?? 0;
}

/** Stops and signs are named after something else, which a search should list first. A Wikidata item suggests fame. */
export function getLandmarkProminence(tags) {
  const isStation = tags.railway === 'station' || tags.public_transport === 'station';
  if (!isStation && MINOR_LANDMARK_KEYS.some((key) => key in tags)) return 'low';
  return tags.wikidata ? 'high' : 'normal';
}

export function isPath(tags) {
  return PATH_HIGHWAYS.includes(tags.highway);
}

/** A feature of any kind can also carry a house number. */
export function isHouse(tags) {
  return Boolean(readHouseNumber(tags) && readStreetName(tags));
}

/** Returns 'poi', 'road', 'area' or 'landmark', or `null` for an element that is none of them. */
export function getFeatureKind(tags, elementType) {
  if (elementType === 'relation' && !LOCATED_RELATION_TYPES.includes(tags.type)) return null;
  const category = getPoiCategory(tags);
  if (category) return isPrivatePoi(category, tags) ? null : 'poi';
  if (elementType === 'way' && tags.highway && !NON_ROAD_HIGHWAYS.includes(tags.highway)) return 'road';
  if (!readNames(tags)) return null;
  if (isArea(tags)) return 'area';
  return tags.boundary === 'administrative' ? null : 'landmark';
}
