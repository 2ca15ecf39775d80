const objectUrls = [];

export function saveArchive({ bytes }) {
  const objectUrl = URL.createObjectURL(new Blob([bytes], { type: 'application/zip' }));
  objectUrls.push(objectUrl);
  return objectUrl;
}

/** A download stands in for the share sheet. */
export async function shareArchive({ uri, fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export function deleteArchives() {
  objectUrls.splice(0).forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
}
