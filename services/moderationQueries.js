import { collection, limit, orderBy, query, where } from 'firebase/firestore';

/** The queue shows this many reports; each decision makes room for the next one. */
export const QUEUE_PAGE_SIZE = 30;

export function createQueueQuery(firestore) {
  const reports = collection(firestore, 'reports');
  return query(reports, where('queuedAt', '!=', null), orderBy('queuedAt'), limit(QUEUE_PAGE_SIZE));
}

/** Creates the query for every coupon, retired ones too, newest first. */
export function createAllCouponsQuery(firestore) {
  return query(collection(firestore, 'coupons'), orderBy('createdAt', 'desc'));
}
