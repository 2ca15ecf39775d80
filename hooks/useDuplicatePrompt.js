import { useTranslation } from 'react-i18next';

/**
 * Returns `getDuplicatePrompt({ isOwnReport })`, the dialog content for a report that matches an existing one.
 * The value of an action is `confirm` (vote for the existing report), `file` or `discard`.
 */
export function useDuplicatePrompt() {
  const { t } = useTranslation();

  return function getDuplicatePrompt({ isOwnReport }) {
    const keyPrefix = isOwnReport ? 'duplicatePrompt.own' : 'duplicatePrompt.other';
    return {
      icon: 'map-marker-multiple',
      title: t(`${keyPrefix}.title`),
      message: t(`${keyPrefix}.message`),
      actions: [
        { label: t(`${keyPrefix}.useExisting`), value: isOwnReport ? 'discard' : 'confirm' },
        { label: t(`${keyPrefix}.file`), value: 'file', variant: 'secondary' },
      ],
    };
  };
}
