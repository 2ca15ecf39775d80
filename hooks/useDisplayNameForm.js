import { displayNameSchema } from '../functions/src/domain/users.js';
import { useFieldForm } from './useFieldForm.js';
import { useUpdateSettings } from './useUpdateSettings.js';

export function useDisplayNameForm({ defaultValue, onSaved }) {
  const updateSettings = useUpdateSettings();

  async function saveDisplayName(displayName) {
    if (await updateSettings({ displayName })) onSaved();
  }

  return useFieldForm({ schema: displayNameSchema, defaultValue, onSubmit: saveDisplayName });
}
