import { Timestamp } from 'firebase-admin/firestore';
import { describeAccountEvent } from '../domain/push.js';

/**
 * Returns the report fields that record an event for its author. The author's open app listens to them.
 *
 * @param {'confirmed' | 'resolved' | 'removed'} eventType
 */
export function createEventFields(eventType, nowMs) {
  return { lastEventType: eventType, lastEventAt: Timestamp.fromMillis(nowMs) };
}

/** Returns the event that `changes` record on the report `snapshot`, or null. Send it after the transaction commits. */
export function getAccountEvent(snapshot, changes) {
  if (!changes.lastEventType) return null;
  const { authorId, category, address } = snapshot.data();
  return { type: changes.lastEventType, reportId: snapshot.id, authorId, category, address };
}

/** Pushes `event` to the report's author, in their language. A failure is logged and never fails the caller. */
export async function sendAccountEvent(event, { firestore, pushSender, getTranslator, logger }) {
  try {
    const author = await firestore.collection('users').doc(event.authorId).get();
    if (!author.exists) return;
    const t = await getTranslator(author.get('language'));
    const data = { reportId: event.reportId, accountEventType: event.type };
    await pushSender.send(author.id, { ...describeAccountEvent(event, t), data });
  } catch (error) {
    logger.warn('PushSender.send failed', { error: error.message });
  }
}
