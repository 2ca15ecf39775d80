import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { AuthProvider, useAuth } from '../../context/AuthContext.jsx';
import { ServicesProvider } from '../../context/ServicesContext.jsx';
import { usePointsHistory } from '../../hooks/usePointsHistory.js';
import { POINTS_PAGE_SIZE } from '../../services/pointsEntries.js';
import { backend, createTestUser, createTimestamp } from '../support/backend.js';
import { createTestCoupon, redeemTestCoupon } from '../support/coupons.js';
import { createTestServices, pressControl, renderApp, restartApp, setOnline } from '../support/renderApp.jsx';
import { submitTestReport } from '../support/reports.js';

function ProfileGate({ children }) {
  return useAuth().profile && children;
}

async function renderRewards(userFields) {
  const user = await createTestUser(userFields);
  await renderApp({ user, path: '/rewards' });
  return user;
}

it('offers sign-in to a guest', async () => {
  await renderApp({ path: '/rewards' });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('announces a new level', async () => {
  const user = await renderRewards({ points: 40 });
  await screen.findByText('10 more points to level 2');

  await submitTestReport(user);

  expect(await screen.findByText('Level 2 reached')).toBeOnTheScreen();
});

describe('the catalogue', () => {
  it('gives each disabled Redeem button its one reason', async () => {
    const user = await createTestUser({ points: 50 });
    await createTestCoupon({ stock: 0 });
    await createTestCoupon({ validUntil: '2020-01-01' });
    await redeemTestCoupon(user, await createTestCoupon({ perUserLimit: 1 }));

    await renderApp({ user, path: '/rewards' });

    for (const reason of ['Sold out', 'Expired', 'Limit reached'])
      expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Redeem', disabled: true })).toHaveLength(3);
  });

  it('opens a coupon once on a double tap', async () => {
    await createTestCoupon();
    await renderRewards();
    const card = await screen.findByRole('button', { name: /Free car wash/ });

    await act(async () => {
      fireEvent.press(card);
      fireEvent.press(card);
    });

    expect(await screen.findAllByText('One wash per code', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('shows the stored coupons after an offline restart, with Redeem disabled', async () => {
    await createTestCoupon();
    await renderRewards({ points: 50 });
    await screen.findByText('Free car wash');

    await setOnline(false);
    await restartApp({ path: '/rewards' });

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Redeem' })).toBeDisabled();
  });
});

it('lists the user once at the top of the ranking', async () => {
  await renderRewards({ displayName: 'Dilan', earnedPoints: 90 });

  await pressControl('Ranking', 'tab');
  await pressControl('All time');

  expect(await screen.findAllByLabelText('Your rank is 1: Dilan, 90 points')).toHaveLength(1);
});

it('gives the user no rank while nobody has points', async () => {
  await renderRewards();

  await pressControl('Ranking', 'tab');

  await screen.findByText('First place is open');
  expect(screen.queryByLabelText(/^Your rank/)).not.toBeOnTheScreen();
});

describe('the ranking of a user without points', () => {
  async function openAllTimeRanking() {
    await pressControl('Ranking', 'tab');
    await pressControl('All time');
    await screen.findByLabelText('Rank 1: Yusuf, 90 points');
  }

  beforeEach(async () => {
    await createTestUser({ displayName: 'Yusuf', earnedPoints: 90 });
    await renderRewards({ displayName: 'Dilan' });
    await openAllTimeRanking();
  });

  it('hides the own name as soon as the user appears anonymously', async () => {
    await pressControl('Appear anonymously', 'switch');

    expect(await screen.findByLabelText('Your rank is 2: Anonymous driver, 0 points')).toBeOnTheScreen();
  });

  it('shows the stored ranking with a notice after an offline restart', async () => {
    await setOnline(false);
    await restartApp({ path: '/rewards' });

    await openAllTimeRanking();

    expect(await screen.findByText(/last ranking that loaded/)).toBeOnTheScreen();
  });
});

it('lists the points history with the balance after each entry', async () => {
  const user = await createTestUser();
  await submitTestReport(user);
  await redeemTestCoupon(user, await createTestCoupon({ cost: 4 }));
  await renderApp({ user, path: '/rewards' });

  await pressControl('Points history');

  expect(await screen.findByRole('button', { name: /Coupon redeemed/ })).toHaveTextContent(/Total 6−4/);
  expect(screen.getByText(/Total 10$/)).toBeOnTheScreen();
});

it('pages through entries with the same time without skipping or repeating one', async () => {
  const user = await createTestUser();
  const entry = { userId: user.uid, delta: 10, reason: 'report', createdAt: await createTimestamp(Date.now()) };
  await Promise.all(
    Array.from({ length: POINTS_PAGE_SIZE + 5 }, () => backend.firestore.collection('pointsEntries').add(entry)),
  );
  const appServices = await createTestServices({ user });
  const wrapper = ({ children }) => (
    <ServicesProvider services={appServices}>
      <AuthProvider>
        <ProfileGate>{children}</ProfileGate>
      </AuthProvider>
    </ServicesProvider>
  );
  const { result } = renderHook(usePointsHistory, { wrapper });
  await waitFor(() => expect(result.current.entries).toHaveLength(POINTS_PAGE_SIZE));

  act(() => result.current.loadNextPage());

  await waitFor(() => expect(result.current.status).toBe('ready'));
  expect(new Set(result.current.entries.map(({ id }) => id)).size).toBe(POINTS_PAGE_SIZE + 5);
  expect(result.current.entries).toHaveLength(POINTS_PAGE_SIZE + 5);
});
