import seedrandom from 'seedrandom';
import { createFunctions } from '../../functions/src/createFunctions.js';

const VOTED_REPORT_COUNT = 24;
const MAX_CONFIRM_COUNT = 7;

/** The flags of each report in the moderation queue. */
const QUEUED_FLAG_REASONS = [
  ['personal_data', 'personal_data', 'false_report'],
  ['duplicate', 'duplicate', 'duplicate', 'false_report'],
  ['false_report', 'false_report', 'offensive'],
];

async function listActiveReports(firestore) {
  const snapshot = await firestore.collection('reports').orderBy('createdAt', 'desc').get();
  return snapshot.docs
    .map((report) => ({ id: report.id, ...report.data() }))
    .filter(({ status }) => status === 'active');
}

/** Casts each of `votes` as a different member, spread evenly over the report's lifetime. */
async function castVotes(report, votes, { memberUids, callAsUser }) {
  const voterUids = memberUids.filter((uid) => uid !== report.authorId);
  const reportAgeMs = Date.now() - report.createdAt.toMillis();
  for (const [index, vote] of votes.entries()) {
    const ageMs = Math.round((reportAgeMs * (votes.length - index)) / (votes.length + 1));
    await callAsUser(voterUids[index], 'castVote', { reportId: report.id, ...vote }, { ageMs });
  }
}

function createVotes(getRandom) {
  const confirms = Array(Math.ceil(getRandom() * MAX_CONFIRM_COUNT)).fill({ kind: 'confirm' });
  return getRandom() < 0.3 ? [{ kind: 'dismiss' }, ...confirms] : confirms;
}

/** Adds votes to the newest reports, flags a few into the moderation queue, and builds the heat map. */
export async function seedModeration(context) {
  const { dependencies, driverUid } = context;
  const functions = createFunctions(() => dependencies);
  const getRandom = seedrandom('moderation');

  await functions.expireReports.run();
  const reports = await listActiveReports(dependencies.firestore);
  for (const report of reports.slice(0, VOTED_REPORT_COUNT)) await castVotes(report, createVotes(getRandom), context);

  const flaggableReports = reports.filter((report) => report.authorId !== driverUid && report.photoUrls.length > 0);
  for (const [index, report] of flaggableReports.slice(-QUEUED_FLAG_REASONS.length).entries()) {
    const flags = QUEUED_FLAG_REASONS[index].map((flagReason) => ({ kind: 'flag', flagReason }));
    await castVotes(report, flags, context);
  }
  await functions.updateHeatmap.run();
}
