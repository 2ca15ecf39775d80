import { createFunctions } from '../../functions/src/createFunctions.js';

const createFlags = (...flagReasons) => flagReasons.map((flagReason) => ({ kind: 'flag', flagReason }));
const createDismisses = (dismissCount) => Array(dismissCount).fill({ kind: 'dismiss' });

const VOTES_BY_REPORT_ID = {
  'seed-report-4': createFlags('false_report', 'false_report', 'offensive'),
  'seed-report-9': createFlags('duplicate', 'duplicate', 'duplicate', 'false_report'),
  'seed-report-18': createFlags('personal_data', 'personal_data', 'false_report'),
  'seed-report-0': createDismisses(1),
  'seed-report-5': createDismisses(4),
};

/** Casts each vote as another member, spread over the report's lifetime. The first members have already confirmed. */
async function castVotes(reportId, votes, { dependencies, memberUids, callAsUser }) {
  const report = (await dependencies.firestore.collection('reports').doc(reportId).get()).data();
  const voterUids = memberUids.filter((uid) => uid !== report.authorId).reverse();
  const reportAgeMs = Date.now() - report.createdAt.toMillis();
  for (const [index, vote] of votes.entries()) {
    const ageMs = Math.round(reportAgeMs / (index + 2));
    await callAsUser(voterUids[index], 'castVote', { reportId, ...vote }, { ageMs });
  }
}

/** Flags three reports into the moderation queue, leaves one a single dismiss from resolved, and builds the heat map. */
export async function seedModeration(context) {
  for (const [reportId, votes] of Object.entries(VOTES_BY_REPORT_ID)) await castVotes(reportId, votes, context);
  await createFunctions(() => context.dependencies).updateHeatmap.run();
}
