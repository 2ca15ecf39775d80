import fc from 'fast-check';
import { createOutboxItem, findDueItem, getFailureChanges } from '../../utils/outboxItems.js';

function createItem(fields) {
  return createOutboxItem({ category: 'other', lat: 0, lng: 0, ...fields });
}

it('finds the oldest due item behind those that wait', () => {
  const items = [
    createItem({ status: 'duplicate' }),
    createItem({ status: 'failed' }),
    createItem({ status: 'limited', nextAttemptAtMs: 1001 }),
    createItem({ status: 'limited', nextAttemptAtMs: 1000 }),
    createItem(),
  ];

  expect(findDueItem(items, 1000)).toBe(items[3]);
});

it('fails an item at its fifth transient error while online, however many occur while offline', () => {
  const codes = fc.constantFrom('internal', 'deadline-exceeded', 'unauthenticated', 'aborted');
  const failures = fc.array(fc.record({ code: codes, isOnline: fc.boolean() }), { maxLength: 15, size: 'max' });

  fc.assert(
    fc.property(failures, (failureList) => {
      let item = createItem();
      for (const { code, isOnline } of failureList) {
        if (item.status === 'failed') break;
        item = { ...item, ...getFailureChanges(item, { code: `functions/${code}` }, { isOnline, nowMs: 0 }) };
      }

      const onlineFailureCount = failureList.filter(({ isOnline }) => isOnline).length;
      expect(item.status).toBe(onlineFailureCount >= 5 ? 'failed' : 'pending');
    }),
  );
});

it('fails an item at once on a permanent refusal', () => {
  const error = { code: 'functions/invalid-argument', details: { reason: 'invalid_photo' } };

  const changes = getFailureChanges(createItem(), error, { isOnline: true, nowMs: 0 });

  expect(changes).toMatchObject({ status: 'failed', lastError: 'invalid_photo' });
});
