import { Timestamp } from 'firebase/firestore';

/** Converts a document snapshot to JSON-safe `{ id, …fields }`. A Timestamp field `createdAt` becomes `createdAtMs`. */
export function convertSnapshot(snapshot) {
  const entries = Object.entries(snapshot.data()).map(([name, value]) =>
    value instanceof Timestamp ? [`${name}Ms`, value.toMillis()] : [name, value],
  );
  return { ...Object.fromEntries(entries), id: snapshot.id };
}
