export { FieldValue, Timestamp } from 'firebase-admin/firestore';
