import { fetchAllDocuments } from '../support/accounts.js';
import { backend, callFunction, createTestUser } from '../support/backend.js';
import { CALLABLES, listCallables } from '../support/callableRequests.js';
import { listInvalidRequests } from '../support/invalidRequests.js';

let moderator;
let initialDocuments;

beforeEach(async () => {
  moderator = await createTestUser({ role: 'moderator' });
  initialDocuments = await fetchAllDocuments();
});

/** Returns `accepted`, the refusal's reason, or the error code when there is no reason. */
function getOutcome(functionName, data) {
  return callFunction(moderator, functionName, data).then(
    () => 'accepted',
    (error) => error.reason ?? error.code,
  );
}

/** The content of a `photoBase64` string is checked by the image decoder, which has its own reason. */
function isInputRefusal({ description, outcome }) {
  return outcome === 'invalid_input' || (outcome === 'invalid_photo' && description.startsWith('photoBase64'));
}

it('has a request for every callable', () => {
  const callableNames = Object.keys(backend.functions).filter(
    (name) => backend.functions[name].__endpoint.callableTrigger,
  );

  expect(Object.keys(CALLABLES).sort()).toEqual(callableNames.sort());
});

it.each(listCallables())('$functionName finds the unchanged request valid', async ({ functionName, request }) => {
  const outcome = await getOutcome(functionName, request);

  expect(['invalid_input', 'internal']).not.toContain(outcome);
});

it.each(listCallables())('$functionName refuses each invalid value and changes nothing', async (callable) => {
  const results = await Promise.all(
    listInvalidRequests(callable).map(async ({ description, data }) => ({
      description,
      outcome: await getOutcome(callable.functionName, data),
    })),
  );

  expect(results.filter((result) => !isInputRefusal(result))).toEqual([]);
  expect(await fetchAllDocuments()).toEqual(initialDocuments);
});

it.each(listCallables(({ unknownIdReason }) => unknownIdReason))(
  '$functionName refuses an unknown id with $unknownIdReason and changes nothing',
  async ({ functionName, request, unknownIdReason }) => {
    expect(await getOutcome(functionName, request)).toBe(unknownIdReason);
    expect(await fetchAllDocuments()).toEqual(initialDocuments);
  },
);
