const DIRECTION_KEY = 'preview/direction';

export function getStoredDirection() {
  return localStorage.getItem(DIRECTION_KEY) ?? 'ltr';
}

export function isLayoutRtl() {
  return document.documentElement.dir === 'rtl';
}

export async function applyLayoutDirection(isRtl) {
  localStorage.setItem(DIRECTION_KEY, isRtl ? 'rtl' : 'ltr');
  if (isRtl !== isLayoutRtl()) window.location.reload();
  return { isRestartRequired: false };
}
