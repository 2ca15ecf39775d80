import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { disableNetwork } from 'firebase/firestore';
import Svg from 'react-native-svg';
import QRCode from 'react-qr-code';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { createRedemptionStore } from '../../services/rewardsStores.js';
import { getUserKey } from '../../services/storage.js';
import { backend, callFunction, createTestUser, getPoints, listDocuments } from '../support/backend.js';
import { createTestCoupon, redeemTestCoupon } from '../support/coupons.js';
import { loseFirstResponse } from '../support/lostResponse.js';
import { createTestServices, pressControl, renderApp, restartApp, services, setOnline } from '../support/renderApp.jsx';

let user, coupon;

beforeEach(async () => {
  user = await createTestUser({ points: 240, level: 3 });
  coupon = await createTestCoupon({ cost: 50, branches: [{ name: 'Bazaar branch', ...SAMPLE_TOWN_CENTER }] });
});

/** Returns a `prepareServices` that loses the first response and cuts Firestore, so the app learns no result. */
function loseFirstResult(functionName) {
  return loseFirstResponse(functionName, () => disableNetwork(services.backend.firestore));
}

function findQrCode() {
  return screen.findByRole('img', { name: 'QR code' });
}

describe('redeeming', () => {
  async function openConfirmation(prepareServices) {
    await renderApp({ user, path: `/coupon/${coupon.id}`, prepareServices });
    await pressControl('Redeem');
  }

  async function redeemWithLostResponse() {
    await openConfirmation(loseFirstResult('redeemCoupon'));
    await pressControl('Get my code');
    await screen.findByText(/you will not be charged twice/);
  }

  it('shows the balance afterwards and the level drop before charging', async () => {
    await openConfirmation();

    expect(await screen.findByLabelText('190 points')).toBeOnTheScreen();
    expect(screen.getByText(/from level 3 to level 2/)).toBeOnTheScreen();
  });

  it('asks again when the price changes before the confirmation', async () => {
    await openConfirmation();
    await backend.firestore.doc(`coupons/${coupon.id}`).update({ cost: 80 });

    await pressControl('Show the new price');
    await pressControl('Get my code');

    await findQrCode();
    expect(await getPoints(user)).toBe(160);
  });

  it('charges once when the response is lost and the user retries after a restart', async () => {
    await redeemWithLostResponse();

    await restartApp({
      path: `/coupon/${coupon.id}`,
      prepareServices: (appServices) => disableNetwork(appServices.backend.firestore),
    });
    await pressControl('Redeem');
    await pressControl('Get my code');

    await findQrCode();
    expect(await getPoints(user)).toBe(190);
  });

  it('points to a code whose response was lost', async () => {
    await redeemWithLostResponse();

    await restartApp({ path: '/rewards' });
    await pressControl(/Show code/);

    expect(await findQrCode()).toBeOnTheScreen();
  });

  it('issues a second code once the first has been opened', async () => {
    await openConfirmation();
    await pressControl('Get my code');
    await findQrCode();
    await pressControl('Back');

    await pressControl('Redeem');
    await pressControl('Get my code');

    await findQrCode();
    expect(await listDocuments('redemptions')).toHaveLength(2);
  });

  it('disables the confirmation when the connection drops', async () => {
    await openConfirmation();

    await setOnline(false);

    expect(await screen.findByRole('button', { name: 'Get my code', disabled: true })).toBeOnTheScreen();
  });
});

it('does not store a code that arrives after sign-out has ended the subscription', async () => {
  const store = createRedemptionStore(await createTestServices({ user }), user.uid);
  const unsubscribe = store.getState().subscribeToServer();
  unsubscribe();

  await store.getState().setRecords([{ id: 'late-redemption', code: '7K3M-92QD-X4TB' }]);

  expect(await services.secureStorage.getItem(getUserKey(user.uid, 'redemptionCodes'))).toBeNull();
});

describe('the code screen', () => {
  const CODE = '7K3M-92QD-X4TB';
  let path, redemptionReference;

  beforeEach(async () => {
    const { redemptionId } = await redeemTestCoupon(user, coupon);
    redemptionReference = backend.firestore.doc(`redemptions/${redemptionId}`);
    await redemptionReference.update({ code: CODE });
    path = `/redemption/${redemptionId}`;
  });

  async function confirmUse() {
    await pressControl('Use now');
    await pressControl('Mark as used');
  }

  it('shows the code left to right in Arabic, and copies it without direction marks', async () => {
    await renderApp({ user, path, language: 'ar' });

    await pressControl('نسخ الرمز');

    expect(screen.getByText(`\u200e${CODE}`)).toHaveStyle({ writingDirection: 'ltr' });
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith(CODE);
  });

  it('draws the QR code black on white, whatever the theme, with a quiet zone of 4 of its 21 modules', async () => {
    await renderApp({ user, path });

    const image = await findQrCode();

    const { viewBox, width } = image.findByType(Svg).props;
    expect(image.findByType(QRCode).props).toMatchObject({ value: CODE, fgColor: 'black', bgColor: 'white' });
    expect(viewBox).toBe('0 0 21 21');
    expect(image).toHaveStyle({ backgroundColor: 'white', padding: (width / 21) * 4 });
  });

  it('keeps the code out of unencrypted storage', async () => {
    await renderApp({ user, path });
    await findQrCode();

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

    expect(storedText).toContain('redemptions');
    expect(storedText).not.toContain(CODE);
  });

  it('marks the code used on a retry after a lost response', async () => {
    await renderApp({ user, path, prepareServices: loseFirstResult('markRedemptionUsed') });

    await confirmUse();
    await screen.findByText(/No connection/);
    await confirmUse();

    expect(await screen.findByText('Used just now')).toBeOnTheScreen();
  });

  it('refuses a code that was used elsewhere meanwhile', async () => {
    await renderApp({ user, path });
    await findQrCode();
    await disableNetwork(services.backend.firestore);
    await callFunction(await createTestUser({ role: 'moderator' }), 'markCodeUsed', { code: CODE, requestId: 'first' });

    await confirmUse();

    expect(await screen.findByText('This code has already been used.')).toBeOnTheScreen();
  });

  it('shows the refund in place of the QR code of a cancelled code', async () => {
    await callFunction(await createTestUser({ role: 'moderator' }), 'cancelCode', { code: CODE });

    await renderApp({ user, path });

    expect(await screen.findByText('50 points refunded')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: 'QR code' })).not.toBeOnTheScreen();
  });

  it('shows the last day of an expired code, and does not offer to use it', async () => {
    await redemptionReference.update({ validUntil: '2020-01-01', expiresAtMs: Date.parse('2020-01-02') });

    await renderApp({ user, path });

    expect(await screen.findByText('Was valid until 1 Jan 2020')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use now' })).not.toBeOnTheScreen();
  });

  it('opens the branch on the map', async () => {
    await renderApp({ user, path });

    await pressControl(/Bazaar branch/);

    expect(await screen.findByRole('heading', { name: 'Bazaar branch' })).toBeOnTheScreen();
  });

  it('plans a route to the branch', async () => {
    const view = await renderApp({ user, path });

    await pressControl('Route here');

    await waitFor(() => expect(view.getPathname()).toBe('/route-planner'));
    expect(view.getSearchParams()).toMatchObject({ name: 'Bazaar branch', lat: String(SAMPLE_TOWN_CENTER.lat) });
  });
});
