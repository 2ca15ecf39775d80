import { normalizeDigits } from '../functions/src/domain/text.js';
import { POI_STYLES } from './categoryStyles.js';
import { formatCoordinate } from './coordinateText.js';

const SEARCH_RESULT_ICONS = { address: 'home-map-marker', street: 'road', area: 'home-group', landmark: 'map-marker' };

/** Returns the name of a POI or search result; an unnamed POI is labelled by its category. */
export function getPoiName(poi, t) {
  return poi.name ?? t(`poi.${poi.category}`);
}

export function getPoiTypeLabel({ category, kind }, t) {
  return category ? t(`poi.${category}`) : t(`search.kind.${kind}`);
}

/** Returns `{ icon, color }`. A search result that is not a POI has the icon of its `kind` and no colour. */
export function getPoiStyle({ category, kind, isPartner }) {
  return POI_STYLES[isPartner ? 'partner' : category] ?? { icon: SEARCH_RESULT_ICONS[kind] };
}

/** Returns the `tel:` URL of a phone number as mappers write it. In `+49 (0) 6221`, the zero is not dialled. */
export function createPhoneUrl(phone) {
  return `tel:${normalizeDigits(phone)
    .replace(/^(\+\d+)\s*\(0\)/, '$1')
    .replace(/[^\d+]/g, '')}`;
}

export function createPoiShareMessage(poi, name) {
  const mapUrl = `https://www.openstreetmap.org/?mlat=${poi.lat}&mlon=${poi.lng}`;
  return [name, poi.address, formatCoordinate(poi), mapUrl].filter(Boolean).join('\n');
}
