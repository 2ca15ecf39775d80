import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from './renderApp.jsx';
import { readSignInCode } from './signIn.js';

/** Waits for the input with the accessible `label`, and replaces its text. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Requests a code on the sign-in screen, and returns it. */
export async function submitEmail(email) {
  await enterText('E-mail address', email);
  await pressControl('Send code');
  await screen.findByText('Check your e-mail');
  return readSignInCode(email);
}

export async function signInOnScreen(email) {
  await enterText('6-digit code', await submitEmail(email));
}
