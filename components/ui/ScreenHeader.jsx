import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';

const TITLE_CHARACTER_WIDTH = 19;
const SCREEN_PADDING_WIDTH = 40;
const BUTTON_WIDTH = 64;

/** A small tracked `label` above a large `title`. A title too long for one line is set smaller, so no word breaks. */
export function ScreenHeader({ label, title, onBack, action }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = width - SCREEN_PADDING_WIDTH - BUTTON_WIDTH * [onBack, action].filter(Boolean).length;
  const isTitleLong = title.length * TITLE_CHARACTER_WIDTH * fontScale > titleWidth;

  return (
    <View className="flex-row items-center gap-3 px-5 pb-4 pt-3">
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={() => onBack()} />}
      <View className="flex-1">
        {Boolean(label) && (
          <Text variant="label" tone="accentText" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
        <Text role="heading" variant={isTitleLong ? 'heading' : 'title'} maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}
