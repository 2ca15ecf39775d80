import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { applyLayoutDirection } from '../../services/layoutDirection.js';

beforeEach(() => AsyncStorage.clear());

it('does not reload when the direction is unchanged', async () => {
  await applyLayoutDirection(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('asks for a restart instead of reloading again when the reload did not apply the direction', async () => {
  await applyLayoutDirection(true);

  expect(await applyLayoutDirection(true)).toEqual({ isRestartRequired: true });
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
