import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { backend, createTestUser, listDocuments } from '../support/backend.js';
import { pressControl, renderApp, restartApp, setOnline } from '../support/renderApp.jsx';
import { createTestEmail, createWrongCode, readSignInCode } from '../support/signIn.js';
import { enterText, signInOnScreen, submitEmail } from '../support/signInScreen.js';

/** Opens sign-in from a guest's Profile tab, to which a finished sign-in returns. */
async function openSignIn() {
  await renderApp({ path: '/profile' });
  await pressControl('Sign in');
}

afterEach(() => jest.restoreAllMocks());

it('lets a new user sign in and pick a display name', async () => {
  await openSignIn();

  await signInOnScreen(createTestEmail());
  await enterText('Display name', ' هێڤی ');
  await pressControl('Save name');

  expect(await screen.findByText('هێڤی')).toBeOnTheScreen();
  expect(await listDocuments('users')).toMatchObject([{ displayName: 'هێڤی' }]);
});

it('keeps the user signed in after a restart', async () => {
  const user = await createTestUser();
  await openSignIn();
  await signInOnScreen(user.email);
  await screen.findByText(user.displayName);

  await restartApp({ path: '/settings/reports' });

  expect(await screen.findByText('Nothing reported yet')).toBeOnTheScreen();
});

it('accepts a code pasted in Persian digits with spaces', async () => {
  const user = await createTestUser();
  await openSignIn();
  const code = await submitEmail(user.email);

  await enterText('6-digit code', [...code].map((digit) => '۰۱۲۳۴۵۶۷۸۹'[digit]).join(' '));

  expect(await screen.findByText(user.displayName)).toBeOnTheScreen();
});

it('names an incomplete address and sends no mail', async () => {
  await renderApp({ path: '/sign-in' });

  await enterText('E-mail address', 'lena@example');
  await pressControl('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a complete address/);
  expect(backend.sentMails).toHaveLength(0);
});

it('refuses a wrong code, and accepts the right one pasted after it', async () => {
  await renderApp({ path: '/sign-in' });
  const code = await submitEmail(createTestEmail());

  await enterText('6-digit code', createWrongCode(code));
  await screen.findByText(/That code isn’t right/);
  await enterText('6-digit code', createWrongCode(code) + code);

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

it('offers a retry when the service is unreachable', async () => {
  await renderApp({ path: '/sign-in' });
  await setOnline(false);
  await enterText('E-mail address', createTestEmail());
  await pressControl('Send code');
  await screen.findByText(/No connection/);

  await setOnline(true);
  await pressControl('Try again');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
});

it('finishes on retry when the connection drops after the code was accepted', async () => {
  await renderApp({ path: '/sign-in' });
  const code = await submitEmail(createTestEmail());
  const originalFetch = fetch;
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementationOnce(originalFetch)
    .mockRejectedValueOnce(new TypeError('Network request failed'));
  await enterText('6-digit code', code);

  await pressControl('Try again');

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

it('returns to the same code when the address is confirmed again within a minute', async () => {
  await renderApp({ path: '/sign-in' });
  await submitEmail(createTestEmail());

  await pressControl('Use another address');
  await pressControl('Send code');

  expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  expect(backend.sentMails).toHaveLength(1);
});

it('sends a new code after a minute', async () => {
  const email = createTestEmail();
  await renderApp({ path: '/sign-in' });
  await submitEmail(email);
  const getRealNowMs = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNowMs() + 60_000);
  backend.clock.advanceMs(60_000);

  await pressControl('Send a new code');
  await screen.findByText(/New code in/);
  await enterText('6-digit code', await readSignInCode(email));

  expect(await screen.findByText('What should we call you?')).toBeOnTheScreen();
});

it('opens one sign-in screen on a double tap', async () => {
  await renderApp({ path: '/profile' });
  const signInButton = await screen.findByRole('button', { name: 'Sign in' });

  fireEvent.press(signInButton);
  fireEvent.press(signInButton);

  expect(await screen.findAllByText('Send code', { includeHiddenElements: true })).toHaveLength(1);
});

describe("a guest's action", () => {
  let user;

  beforeEach(async () => {
    user = await createTestUser();
    await renderApp({ path: '/profile' });
    await pressControl('Report a hazard');
  });

  it('resumes after the sign-in', async () => {
    await signInOnScreen(user.email);

    expect(await screen.findByRole('heading', { name: 'New report' })).toBeOnTheScreen();
  });

  it('does not resume after a later sign-in when the guest went back', async () => {
    await pressControl('Back');
    act(() => router.navigate('/sign-in'));

    await signInOnScreen(user.email);

    expect(await screen.findByText(user.displayName)).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'New report' })).toBeNull();
  });
});
