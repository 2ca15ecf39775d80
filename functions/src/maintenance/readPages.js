/** Yields the documents of `query` in arrays of at most `pageSize`. The caller may change or delete them meanwhile. */
export async function* readPages(query, pageSize) {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}
