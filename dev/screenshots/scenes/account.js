import { randomInt } from 'node:crypto';
import { fetchMails } from '../../mailInbox.js';

/** Outside the sample town, so that no proximity alert covers the screen. */
const HAZARD_FREE_POSITION = { lat: 35, lng: 43 };

/** Each capture uses a new address, because an address gets one code a minute. */
async function requestCode({ page, t, pressControl }) {
  const email = `rojin${randomInt(100_000)}@agadar.test`;
  await page.getByLabel(t('signIn.emailLabel')).fill(email);
  await pressControl(t('signIn.sendCode'));
  const codeInput = page.getByLabel(t('signIn.codeLabel'));
  await codeInput.waitFor();
  const [code] = (await fetchMails()).findLast((mail) => mail.to === email).text.match(/\d{6}/);
  return { codeInput, code };
}

export const scenes = [
  { name: 'sign-in', path: '/sign-in' },
  {
    name: 'sign-in-code',
    path: '/sign-in',
    async prepare(context) {
      const { codeInput, code } = await requestCode(context);
      await codeInput.fill(code.slice(0, 4));
    },
  },
  {
    name: 'sign-in-name',
    path: '/sign-in',
    async prepare(context) {
      const { codeInput, code } = await requestCode(context);
      await codeInput.fill(code);
      await context.page.getByLabel(context.t('displayName.label')).fill('Rojin');
    },
  },
  { name: 'profile-guest', path: '/profile' },
  {
    name: 'profile',
    path: '/profile',
    login: 'driver',
    position: HAZARD_FREE_POSITION,
    prepare: ({ page, t }) => page.getByLabel(new RegExp(`^${t('profile.stats.reports')}: [^–]`)).waitFor(),
  },
  {
    name: 'profile-end',
    path: '/profile',
    login: 'moderator',
    position: HAZARD_FREE_POSITION,
    permissions: { camera: 'undetermined', notifications: 'denied' },
    async prepare({ page, t }) {
      await page.getByText(t('profile.moderationHint')).waitFor();
      await page.getByRole('button', { name: t('signOut.action') }).evaluate((button) => button.scrollIntoView());
    },
  },
  {
    name: 'display-name',
    path: '/settings/name',
    login: 'driver',
    position: HAZARD_FREE_POSITION,
    async prepare({ page, t, pressControl }) {
      await page.getByLabel(t('displayName.label')).fill('D');
      await pressControl(t('displayName.save'));
    },
  },
  {
    name: 'my-reports',
    path: '/settings/reports',
    login: 'driver',
    position: HAZARD_FREE_POSITION,
    prepare: ({ page, t }) => page.getByText(t('myReports.status.active')).first().waitFor(),
  },
  {
    name: 'my-reports-empty',
    path: '/settings/reports',
    login: 'moderator',
    position: HAZARD_FREE_POSITION,
    prepare: ({ page, t }) => page.getByText(t('myReports.emptyTitle')).waitFor(),
  },
  {
    name: 'export',
    path: '/settings/export',
    login: 'driver',
    position: HAZARD_FREE_POSITION,
    prepare: ({ page, t }) => page.getByText(t('dataExport.intro')).waitFor(),
  },
  {
    name: 'export-progress',
    path: '/settings/export',
    login: 'driver',
    position: HAZARD_FREE_POSITION,
    async prepare({ page, t, pressControl }) {
      // The photo requests stay pending.
      await page.route(/getPhoto/, () => {});
      await Promise.all([page.waitForRequest(/getPhoto/), pressControl(t('dataExport.start'))]);
    },
  },
  {
    name: 'export-ready',
    path: '/settings/export',
    login: 'driver',
    position: HAZARD_FREE_POSITION,
    async prepare({ page, t, pressControl }) {
      await pressControl(t('dataExport.start'));
      await page.getByText(t('dataExport.ready')).waitFor();
    },
  },
  {
    name: 'delete-account',
    path: '/settings/delete-account',
    login: 'driver',
    position: HAZARD_FREE_POSITION,
    prepare: ({ page }) => page.getByRole('textbox').fill('DELETE'),
  },
  {
    name: 'account-deleted',
    path: '/settings/delete-account',
    position: HAZARD_FREE_POSITION,
    async prepare({ page, t, pressControl }) {
      await pressControl(t('common.signIn'));
      const { codeInput, code } = await requestCode({ page, t, pressControl });
      await codeInput.fill(code);
      await pressControl(t('signIn.keepName'));
      await page.getByLabel(/DELETE/).fill('DELETE');
      await pressControl(t('deleteAccount.submit'));
      await page.getByText(t('deleteAccount.doneTitle')).waitFor();
    },
  },
  { name: 'privacy', path: '/settings/privacy' },
  { name: 'about', path: '/settings/about' },
];
