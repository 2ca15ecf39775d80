import { runTransaction } from './runTransaction.js';

/** Yields the documents of `query` in arrays of at most `pageSize`. The caller may change or delete them meanwhile. */
export async function* readPages(query, pageSize) {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}

/**
 * Calls `writeDocument(transaction, snapshot)` for each document of `query`, in one transaction per page. The write must
 * make the document stop matching `query`. `onCommit` receives each page's snapshots, as they were before the write.
 */
export async function writeInTransactions(query, { pageSize, writeDocument, onCommit }) {
  let snapshots;
  do {
    snapshots = await runTransaction(query.firestore, async (transaction) => {
      const page = await transaction.get(query.limit(pageSize));
      page.forEach((snapshot) => writeDocument(transaction, snapshot));
      return page.docs;
    });
    await onCommit?.(snapshots);
  } while (snapshots.length === pageSize);
}

/** Calls `addWrite(batch, item)` for each of `items`, and commits the writes as one batch. */
export function writeBatch(firestore, items, addWrite) {
  const batch = firestore.batch();
  items.forEach((item) => addWrite(batch, item));
  return batch.commit();
}
