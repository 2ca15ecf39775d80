import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { MAX_SEARCH_QUERY_LENGTH } from '../../functions/src/domain/geoSchemas.js';
import { Icon } from '../ui/Icon.jsx';
import { TextField } from '../ui/TextField.jsx';
import { Touchable } from '../ui/Touchable.jsx';

export function SearchField({ text, onChangeText, isPending, isTooLong }) {
  const { t } = useTranslation();
  const clearButton = (
    <Touchable
      aria-label={t('search.clear')}
      onPress={() => onChangeText('')}
      className="-me-3 h-12 w-12 items-center justify-center"
    >
      {isPending ? <ActivityIndicator /> : <Icon name="close-circle" tone="secondary" />}
    </Touchable>
  );

  return (
    <TextField
      label={t('map.search')}
      isLabelHidden
      placeholder={t('search.placeholder')}
      icon="magnify"
      value={text}
      onChangeText={onChangeText}
      error={isTooLong && t('search.tooLong', { maxLength: MAX_SEARCH_QUERY_LENGTH })}
      trailing={text !== '' && clearButton}
      autoFocus
      autoCorrect={false}
      returnKeyType="search"
      className="px-5 pb-3"
    />
  );
}
