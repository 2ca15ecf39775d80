import { datePickerMock } from '@react-native-community/datetimepicker';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { denyCameraPermission } from 'expo-camera';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { callFunction, createTestUser, getDocument, getPoints, listDocuments } from '../support/backend.js';
import { createTestCoupon, redeemTestCoupon } from '../support/coupons.js';
import { loseFirstResponse } from '../support/lostResponse.js';
import { pressMap } from '../support/map.js';
import { pressControl, renderApp } from '../support/renderApp.jsx';

let moderator;

beforeEach(async () => {
  moderator = await createTestUser({ role: 'moderator' });
});

const openScreen = (path, prepareServices) => renderApp({ user: moderator, path, prepareServices });
const getCoupon = (coupon) => getDocument(`coupons/${coupon.id}`);

async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel))
    await userEvent.paste(await screen.findByLabelText(label), text);
}

async function pickLastDay(date) {
  datePickerMock.pickedDate = date;
  await pressControl(/^Valid until/);
}

async function saveCoupon() {
  await pressControl('Save');
  await screen.findByText('Coupon saved');
}

async function openEditor(buttonName, prepareServices) {
  await openScreen('/moderation', prepareServices);
  await pressControl('Coupons', 'tab');
  await pressControl(buttonName);
}

describe('coupon editor', () => {
  it('creates a coupon from typed text, Arabic digits and a picked date', async () => {
    await openEditor('New coupon');

    await fillFields({ Title: ' Free coffee ', Partner: 'Café', 'Cost in points': '٥٠', Stock: '1.000' });
    await pressControl('Deutsch');
    await fillFields({ Title: 'Gratis Kaffee', 'Limit per person': '2' });
    await pickLastDay(new Date(2099, 2, 31));
    await saveCoupon();

    expect(await screen.findByRole('button', { name: /Free coffee/ })).toHaveTextContent(/until 31 Mar 2099/);
    expect(await listDocuments('coupons')).toMatchObject([
      { title: { en: 'Free coffee', de: 'Gratis Kaffee' }, cost: 50, stock: 1000, perUserLimit: 2 },
    ]);
  });

  it('shows an error at the title, partner, cost and stock of an empty form', async () => {
    await openScreen('/moderation/coupons/new');

    await pressControl('Save');

    await screen.findByText('Enter how many coupons there are, at least 1.');
    expect(screen.getAllByRole('alert')).toHaveLength(4);
  });

  it('clears the error of a missing title once any language has one', async () => {
    await openScreen('/moderation/coupons/new');
    await pressControl('Save');
    await screen.findAllByRole('alert');

    await pressControl('Deutsch');
    await fillFields({ Title: 'Gratis Kaffee' });

    await waitFor(() => expect(screen.getAllByRole('alert')).toHaveLength(3));
  });

  it('adds a branch that is found by search', async () => {
    const coupon = await createTestCoupon();
    await openEditor(/Free car wash/);

    await pressControl('Add branch');
    await userEvent.paste(await screen.findByLabelText(/^Search/), 'Karwan Tyres');
    await pressControl(/Karwan Tyres/);
    await saveCoupon();

    expect((await getCoupon(coupon)).branches).toMatchObject([{ name: 'Karwan Tyres', poiId: expect.any(String) }]);
  });

  it('adds a branch at a pin', async () => {
    const coupon = await createTestCoupon();
    await openEditor(/Free car wash/);

    await pressControl('Add branch');
    await pressControl('On the map', 'tab');
    await pressMap(SAMPLE_TOWN_CENTER);
    await pressControl('Use this location');
    await saveCoupon();

    expect((await getCoupon(coupon)).branches).toMatchObject([{ ...SAMPLE_TOWN_CENTER, poiId: null }]);
  });

  it('removes only the chosen branch', async () => {
    const coupon = await createTestCoupon({
      branches: ['North', 'South'].map((name) => ({ name, ...SAMPLE_TOWN_CENTER })),
    });
    await openEditor(/Free car wash/);

    await pressControl('Remove branch 1');
    await saveCoupon();

    expect((await getCoupon(coupon)).branches).toMatchObject([{ name: 'South' }]);
  });

  it('keeps a sale that is made while the stock is being edited', async () => {
    const coupon = await createTestCoupon({ stock: 10 });
    await openEditor(/Free car wash/);
    await fillFields({ 'Change stock by': '5' });

    await redeemTestCoupon(await createTestUser({ points: 50 }), coupon);
    await saveCoupon();

    expect((await getCoupon(coupon)).stock).toBe(14);
  });

  it('changes the stock once when Save is repeated after a lost response', async () => {
    const coupon = await createTestCoupon({ stock: 10 });
    await openEditor(/Free car wash/, loseFirstResponse('saveCoupon'));
    await fillFields({ 'Change stock by': '-3' });
    await pressControl('Save');
    await screen.findByText('Coupon not saved');

    await saveCoupon();

    expect((await getCoupon(coupon)).stock).toBe(7);
  });

  it('shows the refusal of a past date beside the date', async () => {
    await createTestCoupon();
    await openEditor(/Free car wash/);

    await pickLastDay(new Date(2020, 0, 1));
    await pressControl('Save');

    expect(await screen.findByRole('alert', { name: /has already passed/ })).toBeOnTheScreen();
  });

  it('asks before Back discards typed text', async () => {
    await openEditor('New coupon');
    await fillFields({ Title: 'Free coffee' });

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Free coffee');
  });

  it('returns to the catalogue when the changes are discarded', async () => {
    await openEditor('New coupon');
    await fillFields({ Title: 'Free coffee' });

    await pressControl('Back');
    await pressControl('Discard');

    expect(await screen.findByText('No coupons yet')).toBeOnTheScreen();
  });

  it('retires a coupon after a confirmation', async () => {
    const coupon = await createTestCoupon();
    await openScreen(`/moderation/coupons/${coupon.id}`);

    await pressControl('Retire coupon');
    await screen.findByText('Retire this coupon?');
    await pressControl('Retire coupon');

    await screen.findByText('Coupon retired');
    expect((await getCoupon(coupon)).active).toBe(false);
  });
});

describe('check code', () => {
  let customer;
  let code;

  beforeEach(async () => {
    customer = await createTestUser({ points: 50 });
    ({ code } = await redeemTestCoupon(customer, await createTestCoupon({ cost: 50 })));
  });

  async function checkTypedCode(text) {
    await openScreen('/moderation/check-code');
    await fillFields({ 'Coupon code': text });
    await pressControl('Check');
  }

  async function scanQrCode(data) {
    await openScreen('/moderation/check-code');
    await pressControl('Scan QR code');
    fireEvent(await screen.findByTestId('camera-view'), 'barcodeScanned', { data });
  }

  async function pressAndConfirm(buttonName) {
    await pressControl(buttonName);
    await screen.findByRole('button', { name: 'Not now' });
    await pressControl(buttonName);
  }

  it('finds a code that is typed in lower case with spaces', async () => {
    await checkTypedCode(code.toLowerCase().replaceAll('-', ' '));

    expect(await screen.findByText('Free car wash')).toBeOnTheScreen();
  });

  it('counts the code as issued in the catalogue', async () => {
    await openScreen('/moderation');

    await pressControl('Coupons', 'tab');

    expect(await screen.findByRole('button', { name: /Free car wash/ })).toHaveTextContent(/9In stock1Issued0Used/);
  });

  it('finds a scanned code', async () => {
    await scanQrCode(code);

    expect(await screen.findByText('Free car wash')).toBeOnTheScreen();
  });

  it('says that another QR code is not a coupon', async () => {
    await scanQrCode('https://example.test/menu');

    expect(await screen.findByText('That QR code is not an Agadar coupon.')).toBeOnTheScreen();
  });

  it('offers the settings instead of scanning when the camera is denied', async () => {
    denyCameraPermission();

    await openScreen('/moderation/check-code');

    expect(await screen.findByRole('button', { name: /Open settings/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Scan QR code' })).not.toBeOnTheScreen();
  });

  it('says beside the field that a code is unknown', async () => {
    await checkTypedCode('AAAA-AAAA-AAAA');

    expect(await screen.findByRole('alert', { name: 'There is no such code.' })).toBeOnTheScreen();
  });

  it('marks a code as used and shows when', async () => {
    await checkTypedCode(code);

    await pressAndConfirm('Mark as used');

    expect(await screen.findByRole('heading', { name: 'Used' })).toBeOnTheScreen();
    expect(screen.getByText('Used on')).toBeOnTheScreen();
    expect(await listDocuments('redemptions')).toMatchObject([{ status: 'used' }]);
  });

  it('refuses a code that was used after the lookup', async () => {
    await checkTypedCode(code);
    await screen.findByText('Free car wash');
    await callFunction(moderator, 'markCodeUsed', { code, requestId: 'other-phone' });

    await pressAndConfirm('Mark as used');

    expect(await screen.findByRole('heading', { name: 'This code has already been used.' })).toBeOnTheScreen();
    expect(screen.getByText('Used on')).toBeOnTheScreen();
  });

  it('cancels a code and refunds its cost', async () => {
    await checkTypedCode(code);

    await pressAndConfirm('Cancel and refund');

    await screen.findByText('Cancelled on');
    expect(await getPoints(customer)).toBe(50);
  });
});
