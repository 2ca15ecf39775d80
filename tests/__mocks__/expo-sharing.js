let isShareSheetOpen = false;

/** Rejects what Android rejects: a URL that is no `file://` URL, and a second share at a time. */
export const shareAsync = jest.fn(async (url) => {
  if (!url.startsWith('file://')) throw new Error(`Only local file URLs are supported, received "${url}"`);
  if (isShareSheetOpen) throw new Error('Another share request is being processed now');
  isShareSheetOpen = true;
  await Promise.resolve();
  isShareSheetOpen = false;
});
