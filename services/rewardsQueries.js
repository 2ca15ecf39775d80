import { collection, orderBy, query, where } from 'firebase/firestore';

export function createCouponsQuery(firestore) {
  return query(collection(firestore, 'coupons'), where('active', '==', true));
}

export function createRedemptionsQuery(firestore, uid) {
  return query(collection(firestore, 'redemptions'), where('userId', '==', uid), orderBy('createdAt', 'desc'));
}
