import { getLanguage } from '../../functions/src/domain/languages.js';
import { PREVIEW_URL } from '../metro.js';
import { TEST_LOGINS } from '../seed/logins.js';

const LOAD_TIMEOUT_MS = 240_000;
const ANIMATION_DURATION_MS = 900;
const DISCONNECT_DURATION_MS = 400;
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };

async function createStorageEntries(scene, variant, auth) {
  const uid = TEST_LOGINS[scene.login]?.uid;
  const appValues = { language: variant.language, isWelcomeCompleted: true, ...scene.storage };
  const entries = [
    ...Object.entries(appValues).map(([key, value]) => [key, JSON.stringify(value)]),
    ...Object.entries(scene.permissions ?? {}).map(([name, status]) => [`preview/permission/${name}`, status]),
    ['preview/direction', getLanguage(variant.language).isRtl ? 'rtl' : 'ltr'],
    ['preview/fontScale', JSON.stringify(variant.fontScale)],
    ['preview/position', JSON.stringify(scene.position)],
    ['preview/customToken', uid && (await auth.createCustomToken(uid))],
  ];
  return entries.filter(([, value]) => value !== undefined).map(([name, value]) => ({ name, value }));
}

/**
 * Opens `scene` in a new browser context and returns `{ image, errors }`. A scene is
 * `{ name, path, login?, position?, permissions?, storage?, prepare({ page, t, pressControl, dependencies }) }`, where
 * `prepare` waits for the content and performs any steps. An optional `cleanUp({ dependencies })` restores the seed.
 */
export async function captureScene({ browser, scene, variant, dependencies }) {
  const localStorage = await createStorageEntries(scene, variant, dependencies.auth);
  const context = await browser.newContext({
    viewport: variant.viewport,
    colorScheme: variant.colorScheme,
    deviceScaleFactor: 1.5,
    timezoneId: 'Asia/Baghdad',
    storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
  });
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  page.on('console', (message) => message.text().includes('error boundary') && errors.push(new Error(message.text())));
  // Metro's sockets stay unconnected, so that a file saved meanwhile does not reload the page.
  await page.routeWebSocket(/./, () => {});
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  const t = await dependencies.getTranslator(variant.language);
  const pressControl = (name, role = 'button') => page.getByRole(role, { name }).first().click();
  try {
    await page.goto(PREVIEW_URL + scene.path, { timeout: LOAD_TIMEOUT_MS });
    await page.getByTestId('screens').waitFor();
    await scene.prepare?.({ page, t, pressControl, dependencies });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } catch (error) {
    errors.push(error);
  }
  const image = await page.screenshot();
  await page.removeAllListeners();
  await page.evaluate(() => window.dispatchEvent(new Event('pagehide')));
  await page.waitForTimeout(DISCONNECT_DURATION_MS);
  await context.close();
  await scene.cleanUp?.({ dependencies });
  return { image, errors };
}
