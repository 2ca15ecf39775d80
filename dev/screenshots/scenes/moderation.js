import { createEndedCodes } from '../endedCodes.js';
import { pressButton, pressTab, runSteps, scrollToText, setOffline, waitForText } from '../sceneSteps.js';

const EDITOR_PATH = '/moderation/coupons/seed-parking';
const CHECK_CODE_PATH = '/moderation/check-code';

function createScene(name, path, steps, overrides = {}) {
  return { name, path, login: 'moderator', prepare: runSteps(...steps), ...overrides };
}

/** Takes the flagged reports out of the queue for the picture, and puts them back afterwards. */
function createEmptyQueueScene() {
  let queuedSnapshots = [];

  async function emptyQueue({ dependencies: { firestore } }) {
    queuedSnapshots = (await firestore.collection('reports').where('queuedAt', '!=', null).get()).docs;
    await Promise.all(queuedSnapshots.map((snapshot) => snapshot.ref.update({ queuedAt: null })));
  }

  function restoreQueue() {
    return Promise.all(queuedSnapshots.map((snapshot) => snapshot.ref.update({ queuedAt: snapshot.get('queuedAt') })));
  }

  const steps = [emptyQueue, waitForText('moderation.emptyTitle')];
  return createScene('moderation-queue-empty', '/moderation', steps, { cleanUp: restoreQueue });
}

async function submitCode({ page, t }, code) {
  await page.getByLabel(t('codeCheck.code')).fill(code);
  await page.keyboard.press('Enter');
}

function checkRedemption(redemptionId) {
  async function submitStoredCode(context) {
    const snapshot = await context.dependencies.firestore.doc(`redemptions/${redemptionId}`).get();
    await submitCode(context, snapshot.get('code'));
  }
  return runSteps(submitStoredCode, waitForText('codeCheck.issuedAt'));
}

/** The preview loads marker images over the network; the phone bundles them. */
async function waitForImages({ page, t }) {
  await page.getByAltText(t('hazard.construction')).first().waitFor();
  await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));
}

const waitForQueue = waitForText('moderation.oldestFirst');

export const scenes = [
  createScene('moderation-queue', '/moderation', [waitForQueue]),
  createScene('moderation-queue-actions', '/moderation', [scrollToText('moderation.action.keep')]),
  createScene('moderation-remove', '/moderation', [
    pressButton('moderation.action.remove'),
    waitForText('moderation.removeTitle'),
  ]),
  createEmptyQueueScene(),
  createScene('moderation-restricted', '/moderation', [waitForText('moderation.restrictedTitle')], { login: 'driver' }),

  createScene('moderation-coupons', '/moderation', [
    pressTab('moderation.segment.coupons'),
    waitForText('moderation.total.stock'),
  ]),
  createScene('coupon-editor', EDITOR_PATH, [waitForText('couponEditor.preview')]),
  createScene('coupon-editor-amounts', EDITOR_PATH, [scrollToText('couponEditor.cost')]),
  createScene('coupon-editor-branches', EDITOR_PATH, [scrollToText('couponEditor.sales')]),
  createScene('coupon-editor-not-found', '/moderation/coupons/unknown', [waitForText('couponEditor.notFound')]),
  createScene('coupon-editor-errors', '/moderation/coupons/new', [
    pressButton('common.save'),
    scrollToText('couponInput.partnerRequired'),
  ]),

  createScene('check-code', CHECK_CODE_PATH, [waitForText('codeCheck.codeHint')]),
  createScene('check-code-scanner', CHECK_CODE_PATH, [
    pressButton('codeCheck.scan'),
    ({ page, t }) => page.getByLabel(t('codeCheck.stopScanning')).waitFor(),
  ]),
  createScene('check-code-camera-denied', CHECK_CODE_PATH, [waitForText('codeCheck.cameraDenied')], {
    permissions: { camera: 'denied' },
  }),
  createScene('check-code-unknown', CHECK_CODE_PATH, [
    (context) => submitCode(context, 'AAAA-AAAA-AAAA'),
    waitForText('errors.code_not_found'),
  ]),
  createScene('check-code-result', CHECK_CODE_PATH, [checkRedemption('seed-ready-code')]),
  createScene('check-code-used', CHECK_CODE_PATH, [checkRedemption('seed-used-code')]),
  createScene('check-code-expired', CHECK_CODE_PATH, [createEndedCodes, checkRedemption('scene-expired-code')]),
  createScene('check-code-cancelled', CHECK_CODE_PATH, [createEndedCodes, checkRedemption('scene-cancelled-code')]),

  createScene('moderation-offline', '/moderation', [
    waitForQueue,
    waitForImages,
    setOffline(),
    waitForText('moderation.offline'),
  ]),
  createScene('moderation-queue-error', '/profile', [
    waitForText('profile.moderationHint'),
    setOffline(),
    pressButton('profile.moderationHint'),
    waitForText('common.loadFailed'),
  ]),
];
