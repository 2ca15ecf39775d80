async function openCatalogue({ page, t, pressControl }) {
  await pressControl(t('moderation.segment.coupons'), 'tab');
  await page.getByText(t('moderation.total.stock')).first().waitFor();
}

async function openEditor(context) {
  await openCatalogue(context);
  await context.pressControl(context.t('moderation.total.stock'));
  await context.page.getByText(context.t('couponEditor.preview')).waitFor();
}

function createEditorScene(name, getVisibleElement) {
  async function prepare(context) {
    await openEditor(context);
    await getVisibleElement(context).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }
  return { name, path: '/moderation', prepare };
}

async function checkReadyCode({ page, t, dependencies }) {
  const redemptions = await dependencies.firestore.collection('redemptions').where('status', '==', 'ready').get();
  const redemption = redemptions.docs.find((document) => document.get('expiresAtMs') > Date.now());
  await page.getByLabel(t('codeCheck.code')).fill(redemption.get('code'));
  await page.keyboard.press('Enter');
  await page.getByText(t('codeCheck.issuedAt')).waitFor();
}

const moderatorScenes = [
  {
    name: 'moderation-queue',
    path: '/moderation',
    prepare: ({ page, t }) => page.getByText(t('moderation.oldestFirst')).waitFor(),
  },
  {
    name: 'moderation-remove',
    path: '/moderation',
    prepare: ({ t, pressControl }) => pressControl(t('moderation.action.remove')),
  },
  { name: 'moderation-coupons', path: '/moderation', prepare: openCatalogue },
  { name: 'coupon-editor', path: '/moderation', prepare: openEditor },
  createEditorScene('coupon-editor-amounts', ({ page, t }) => page.getByLabel(t('couponEditor.stockDelta'))),
  createEditorScene('coupon-editor-branches', ({ page, t }) => page.getByText(t('couponEditor.sales'))),
  {
    name: 'coupon-editor-errors',
    path: '/moderation/coupons/new',
    prepare: ({ t, pressControl }) => pressControl(t('common.save')),
  },
  {
    name: 'check-code',
    path: '/moderation/check-code',
    prepare: ({ page, t }) => page.getByLabel(t('codeCheck.code')).waitFor(),
  },
  {
    name: 'check-code-scanner',
    path: '/moderation/check-code',
    prepare: ({ t, pressControl }) => pressControl(t('codeCheck.scan')),
  },
  { name: 'check-code-result', path: '/moderation/check-code', prepare: checkReadyCode },
];

export const scenes = [
  ...moderatorScenes.map((scene) => ({ ...scene, login: 'moderator' })),
  {
    name: 'moderation-restricted',
    path: '/moderation',
    login: 'driver',
    prepare: ({ page, t }) => page.getByText(t('moderation.restrictedTitle')).waitFor(),
  },
];
