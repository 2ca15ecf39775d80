import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readAuthAccount } from '../auth/authAccounts.js';
import { defineCallable } from '../core/definitions.js';
import { createUserRecordQueries } from './userRecords.js';

/** Documents per collection and response, which a callable limits to 32 MB. */
const PAGE_SIZE = 250;

/** The id of the last exported document of each collection that has more. */
const cursorSchema = z.record(z.string().max(64), z.string().regex(/^[A-Za-z0-9-][\w-]{0,255}$/));

/** Converts Timestamps to ISO 8601 and omits `codeHash`, which is a credential. */
function serializeDocument(id, { codeHash, ...fields }) {
  const convertValue = (_key, value) => (value instanceof Timestamp ? value.toDate().toISOString() : value);
  return JSON.parse(JSON.stringify({ id, ...fields }, convertValue));
}

async function readPage(query, lastDocumentId) {
  const pageQuery = query.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  const snapshot = await (lastDocumentId ? pageQuery.startAfter(lastDocumentId) : pageQuery).get();
  return snapshot.docs.map((document) => serializeDocument(document.id, document.data()));
}

/** `pages` holds `[collectionName, records]`. Returns `null` when no collection filled its page. */
function getNextCursor(pages) {
  const fullPages = pages.filter(([, records]) => records.length === PAGE_SIZE);
  if (fullPages.length === 0) return null;
  return Object.fromEntries(fullPages.map(([name, records]) => [name, records.at(-1).id]));
}

/** Returns the profile and one page of `records` by collection. Pass `nextCursor` as `cursor` until it is `null`. */
export const exportUserData = defineCallable({
  access: 'user',
  schema: z.object({ cursor: cursorSchema.nullish() }),
  options: { memory: '512MiB', concurrency: 16 },
  async handler({ input: { cursor }, uid, user }, dependencies) {
    const { email, signInTimes } = await readAuthAccount(dependencies.auth, uid);
    const queries = Object.entries(createUserRecordQueries({ uid, email }, dependencies));
    const pages = await Promise.all(
      queries
        .filter(([name]) => !cursor || name in cursor)
        .map(async ([name, query]) => [name, await readPage(query, cursor?.[name])]),
    );
    return {
      profile: serializeDocument(uid, { email, signInTimes, ...user }),
      records: Object.fromEntries(pages),
      nextCursor: getNextCursor(pages),
    };
  },
});
