import { getDocsFromServer, query, startAfter } from 'firebase/firestore';
import pTimeout from 'p-timeout';
import { getCorridorRanges } from '../utils/routeCorridor.js';
import { convertSnapshot } from './firestoreRecords.js';
import { createRangeQuery, REPORT_QUERY_LIMIT } from './reportQueries.js';

const PAGE_TIMEOUT_MS = 20_000;

async function loadAllPages(rangeQuery, lastDocument) {
  const pageQuery = lastDocument ? query(rangeQuery, startAfter(lastDocument)) : rangeQuery;
  // Without a connection, getDocs resolves with an empty page, which would read as a road without hazards.
  const { docs } = await pTimeout(getDocsFromServer(pageQuery), { milliseconds: PAGE_TIMEOUT_MS });
  if (docs.length < REPORT_QUERY_LIMIT) return docs;
  return [...docs, ...(await loadAllPages(rangeQuery, docs.at(-1)))];
}

/** Returns every public report along `routes`, and some beside them. Rejects unless every page has loaded. */
export async function loadCorridorReports(firestore, routes) {
  const documentsByRange = await Promise.all(
    getCorridorRanges(routes).map((range) => loadAllPages(createRangeQuery(firestore, range))),
  );
  return documentsByRange.flat().map(convertSnapshot);
}
