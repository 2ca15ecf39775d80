import { removeDuplicates, sortByValue } from '../../core/collections.js';
import { getDistanceM } from '../../domain/geometry.js';
import { MAX_SEARCH_RESULT_COUNT } from '../../domain/geoSchemas.js';

/** Decides between entries with the same name: a street ranks above the bus stop that is named after it. */
const KIND_COSTS = { area: 0, street: 0.03, poi: 0.05, landmark: 0.1 };
const PROMINENCE_COSTS = { high: -0.25, normal: 0, low: 0.2 };
/** Across a city, distance adds less than an incomplete name does; across a continent, less than a typo. */
const COST_PER_DISTANCE_DOUBLING = 0.05;
/** Results that cost this much more than the best one are noise, such as typo matches beside an exact match. */
const MAX_COST_ABOVE_BEST = 0.95;
/** A short list of local results is not filled up with those of another country. */
const MAX_DISTANCE_FROM_BEST_M = 500_000;

/** Returns a match's text cost plus the costs of its kind and of its distance from `biasCoordinate`. */
export function getRankingCost({ document, house, cost }, biasCoordinate) {
  const distanceKm = biasCoordinate ? getDistanceM(biasCoordinate, house ?? document.entry) / 1000 : 0;
  // Prominence makes up for an incomplete name ("Hauptbahnhof"), and never outweighs another entry's exact name.
  const nameCost = Math.max(cost + PROMINENCE_COSTS[document.entry.prominence ?? 'normal'], 0);
  return nameCost + KIND_COSTS[document.kind] + COST_PER_DISTANCE_DOUBLING * Math.log2(1 + distanceKm);
}

/** Rows that would look the same, such as the platforms of one station, are one result. */
function getResultKey({ id, kind, name, address }) {
  return kind === 'poi' ? id : `${name}\n${address}`;
}

/** Merges the `{ result, cost }` lists of all regions into the results of one search, best first. */
export function selectResults(rankedResults) {
  const sortedResults = sortByValue(rankedResults, ({ cost }) => cost);
  const relevantResults = sortedResults
    .filter(({ cost }) => cost <= sortedResults[0].cost + MAX_COST_ABOVE_BEST)
    .map(({ result }) => result)
    .filter((result) => getDistanceM(result, sortedResults[0].result) <= MAX_DISTANCE_FROM_BEST_M);
  return removeDuplicates(relevantResults, getResultKey).slice(0, MAX_SEARCH_RESULT_COUNT);
}
