import { useTranslation } from 'react-i18next';
import { ACCENT_SHADOW } from '../../utils/theme.js';
import { Icon } from '../ui/Icon.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** The floating "+" button. */
export function NewReportButton({ size = 60, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('tabs.newReport')}
      onPress={onPress}
      className="items-center justify-center rounded-[22px] bg-accent"
      style={[ACCENT_SHADOW, { width: size, height: size }]}
    >
      <Icon name="plus" size={size * 0.55} tone="white" />
    </Touchable>
  );
}
