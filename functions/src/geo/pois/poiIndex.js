import { formatAddress } from '../addresses/formatAddress.js';
import { selectName } from '../names.js';
import { createPointIndex } from '../spatialIndexes.js';
import { calculateSchedule } from './openingHours.js';

function containsTime({ startMs, endMs }, timeMs) {
  return startMs <= timeMs && timeMs < endMs;
}

function hasCategory(poi, categories) {
  return !categories || categories.includes(poi.category);
}

/** Indexes a region's points of interest by position. Omitted `categories` select all of them. */
export function createPoiIndex(pois) {
  const pointIndex = createPointIndex(pois);
  const schedulesByPoiId = new Map();

  function getOpenIntervals(poi, nowMs) {
    if (!poi.openingHours) return null;
    const schedule = schedulesByPoiId.get(poi.id);
    if (!schedule || !containsTime(schedule.day, nowMs)) schedulesByPoiId.set(poi.id, calculateSchedule(poi, nowMs));
    return schedulesByPoiId.get(poi.id).openIntervals;
  }

  function isOpen(poi, nowMs) {
    return (getOpenIntervals(poi, nowMs) ?? []).some((interval) => containsTime(interval, nowMs));
  }

  function formatPoi(poi, { language, nowMs }) {
    return {
      id: poi.id,
      category: poi.category,
      name: poi.names ? selectName(poi.names, language) : null,
      lat: poi.lat,
      lng: poi.lng,
      address: formatAddress(poi.address, language),
      phone: poi.phone ?? null,
      website: poi.website ?? null,
      timeZone: poi.timeZone,
      openIntervals: getOpenIntervals(poi, nowMs),
    };
  }

  return {
    pois,
    formatPoi,

    findInBounds({ bounds, categories, maxCount, language, nowMs }) {
      const matchingPois = pointIndex.findInBounds(bounds).filter((poi) => hasCategory(poi, categories));
      return matchingPois.slice(0, maxCount).map((poi) => formatPoi(poi, { language, nowMs }));
    },

    findNearest({ lat, lng, categories, isOpenNow, maxCount, maxDistanceM, language, nowMs }) {
      const isRequestedPoi = (poi) => hasCategory(poi, categories) && (!isOpenNow || isOpen(poi, nowMs));
      const nearestPois = pointIndex.findNearest({ lat, lng }, { maxCount, maxDistanceM, filter: isRequestedPoi });
      return nearestPois.map((poi) => formatPoi(poi, { language, nowMs }));
    },
  };
}
