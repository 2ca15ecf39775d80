import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../context/LanguageContext.jsx';
import { LANGUAGES } from '../../functions/src/domain/languages.js';
import { Banner } from '../ui/Banner.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';
import { Touchable } from '../ui/Touchable.jsx';

/** Lists the languages in their own scripts, in one column or, with `isGrid`, two. A tap applies the language. */
export function LanguagePicker({ isGrid = false }) {
  const { t } = useTranslation();
  const { language, changeLanguage, isRestartRequired } = useLanguage();

  return (
    <View className="gap-2.5">
      <View role="radiogroup" aria-label={t('language.title')} className="flex-row flex-wrap gap-2.5">
        {LANGUAGES.map(({ code, nativeName }) => {
          const isSelected = code === language;
          const surfaceClass = isSelected ? 'border-accent bg-accent/10' : 'border-border bg-card';
          return (
            <Touchable
              key={code}
              role="radio"
              aria-checked={isSelected}
              onPress={() => changeLanguage(code)}
              className={`min-h-14 grow flex-row items-center justify-between rounded-2xl border-2 px-3.5 ${surfaceClass}`}
              style={{ flexBasis: isGrid ? '45%' : '100%' }}
            >
              <Text variant="strong" maxFontSizeMultiplier={isGrid ? 1.3 : 2}>
                {nativeName}
              </Text>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                tone={isSelected ? 'accentText' : 'secondary'}
              />
            </Touchable>
          );
        })}
      </View>
      {isRestartRequired && <Banner icon="restart" tone="warning" message={t('language.restartRequired')} />}
    </View>
  );
}
