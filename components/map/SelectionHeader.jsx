import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorMessage.js';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';
import { IconButton } from '../ui/IconButton.jsx';
import { SheetHeader } from '../ui/SheetHeader.jsx';

/** The header of a report's or a POI's sheet, with a button for `shareMessage`. Other props go to `SheetHeader`. */
export function SelectionHeader({ icon, shareMessage, children, ...headerProps }) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const isNarrowWindow = useIsNarrowWindow();

  function shareSelection() {
    Share.share({ message: shareMessage }).catch(showError);
  }

  return (
    <SheetHeader icon={isNarrowWindow ? null : icon} {...headerProps}>
      {Boolean(shareMessage) && (
        <IconButton icon="share-variant" label={t('common.share')} tone="text" onPress={shareSelection} />
      )}
      {children}
    </SheetHeader>
  );
}
