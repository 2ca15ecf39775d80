import { Timestamp } from 'firebase-admin/firestore';

/** A scene step that gives the driver the codes `scene-expired-code` and `scene-cancelled-code`, and spends no points. */
export async function createEndedCodes({ dependencies: { firestore } }) {
  const redemptions = firestore.collection('redemptions');
  const readyRedemption = (await redemptions.doc('seed-ready-code').get()).data();
  await redemptions.doc('scene-expired-code').set({
    ...readyRedemption,
    code: '7K3M-92QD-X4TB',
    createdAt: Timestamp.fromDate(new Date('2026-08-14T09:30:00+03:00')),
    validUntil: '2026-09-30',
    expiresAtMs: Date.parse('2026-10-01T00:00:00+03:00'),
  });
  await redemptions.doc('scene-cancelled-code').set({
    ...readyRedemption,
    code: '2469-HWEP-R7NC',
    status: 'cancelled',
    cancelledAt: Timestamp.now(),
  });
}
