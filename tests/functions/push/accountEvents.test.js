import { createFakePush } from '../../../dev/fakePush.js';
import { backend, callFunction, createTestUser, getPoints } from '../../support/backend.js';
import { createTestReport } from '../../support/reports.js';
import { castTestVotes, createQueuedReport } from '../../support/votes.js';

let author;

beforeEach(async () => {
  author = await createTestUser({ language: 'de' });
});

const getSentMessages = () => backend.dependencies.pushSender.sentMessages;
const getSentEventTypes = () => getSentMessages().map((message) => message.payload.data.accountEventType);

async function voteOnNewReport(kind, fields) {
  const report = await createTestReport({ authorId: author.uid, ...fields });
  await castTestVotes(1, { reportId: report.id, kind });
  return report;
}

it('tells the author about a confirm in their language', async () => {
  const report = await voteOnNewReport('confirm', { category: 'accident', address: 'Hauptstraße 1' });

  expect(getSentMessages()).toEqual([
    {
      userId: author.uid,
      payload: {
        title: 'Deine Meldung wurde bestätigt: +2 Punkte',
        body: 'Unfall · Hauptstraße 1',
        data: { reportId: report.id, accountEventType: 'confirmed' },
      },
    },
  ]);
});

it('uses English for an unsupported language', async () => {
  await backend.firestore.doc(`users/${author.uid}`).update({ language: 'xx' });

  await voteOnNewReport('confirm');

  expect(getSentMessages()[0].payload.title).toBe('Your report was confirmed: +2 points');
});

it('tells the author when dismisses resolve the report', async () => {
  await voteOnNewReport('dismiss', { dismissCount: 4 });

  expect(getSentEventTypes()).toEqual(['resolved']);
});

it.each([
  ['a confirm above the points cap', 'confirm', { confirmCount: 10 }],
  ['a dismiss that leaves the report active', 'dismiss', {}],
  ['a flag', 'flag', { flagCount: 2 }],
])('sends nothing for %s', async (_description, kind, fields) => {
  await voteOnNewReport(kind, fields);

  expect(getSentMessages()).toEqual([]);
});

it.each([
  ['remove', ['removed']],
  ['resolve', ['resolved']],
  ['keep', []],
])('for the moderator action %s sends %j', async (action, expectedEventTypes) => {
  const report = await createQueuedReport({ authorId: author.uid });

  await callFunction(await createTestUser({ role: 'moderator' }), 'moderateReport', { reportId: report.id, action });

  expect(getSentEventTypes()).toEqual(expectedEventTypes);
});

it('tells the author once when the report expires', async () => {
  await createTestReport({ authorId: author.uid, category: 'accident', createdAtMs: 0 });

  await backend.runJob('expireReports');
  await backend.runJob('expireReports');

  expect(getSentEventTypes()).toEqual(['resolved']);
});

it('completes the vote when the PushSender fails', async () => {
  backend.dependencies.pushSender = createFakePush({ isFailing: true });

  await voteOnNewReport('confirm');

  expect(await getPoints(author)).toBe(2);
});
