import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { callFunction, createTestUser, listDocuments } from '../support/backend.js';
import { createTestCoupon } from '../support/coupons.js';
import { pressControl, renderApp, restartApp, setOnline } from '../support/renderApp.jsx';
import { submitTestReport } from '../support/reports.js';

it('check 10: disables Redeem with "Not enough points" for 40 points and a cost of 50', async () => {
  await createTestCoupon({ cost: 50 });

  await renderApp({ user: await createTestUser({ points: 40 }), path: '/rewards' });

  expect(await screen.findByRole('button', { name: 'Redeem' })).toBeDisabled();
  expect(screen.getByText('Not enough points')).toBeOnTheScreen();
  expect(screen.getByText(/10 more needed/)).toBeOnTheScreen();
});

it('takes earned points to a code that opens after an offline restart and is used only once', async () => {
  const user = await createTestUser();
  await createTestCoupon({ cost: 10 });
  await submitTestReport(user);

  await renderApp({ user, path: '/rewards' });
  await pressControl('Redeem');
  await pressControl('Get my code');
  await screen.findByRole('img', { name: 'QR code' });
  const [redemption] = await listDocuments('redemptions');

  await setOnline(false);
  await restartApp({ path: '/rewards' });
  await pressControl('My codes', 'tab');
  await pressControl(/Free car wash/);
  expect(await screen.findByText(new RegExp(redemption.code))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use now' })).toBeDisabled();

  await setOnline(true);
  await pressControl('Use now');
  await pressControl('Mark as used');
  expect(await screen.findByText('Used just now')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use now' })).not.toBeOnTheScreen();

  const secondUse = callFunction(user, 'markRedemptionUsed', { redemptionId: redemption.id, requestId: randomUUID() });
  await expect(secondUse).rejects.toMatchObject({ reason: 'code_already_used' });
});
