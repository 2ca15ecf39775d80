import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { pressControl, renderApp, restartApp } from '../support/renderApp.jsx';

afterEach(() => jest.restoreAllMocks());

it('check 1: choosing Arabic on a fresh install forces right-to-left layout and reloads once', async () => {
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
  await renderApp({ isFreshInstall: true });

  await pressControl('العربية', 'radio');

  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
  expect(forceRtl).toHaveBeenLastCalledWith(true);
});

it('check 1: the app is in Arabic after that reload', async () => {
  await renderApp({ isFreshInstall: true });
  await pressControl('العربية', 'radio');
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());

  jest.replaceProperty(I18nManager, 'isRTL', true);
  await restartApp();
  await pressControl('تصفّح كضيف');

  expect(await screen.findByRole('tab', { name: 'الخريطة' })).toBeOnTheScreen();
});
