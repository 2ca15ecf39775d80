import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.jsx';
import { Text } from '../ui/Text.jsx';

/** Fills a dark parent with the photo at `url`, above an icon that shows while it loads or when it fails. */
export function RemotePhoto({ url, hasErrorText = false, ...imageProps }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View className="flex-1 items-center justify-center gap-2">
      <Icon name={hasFailed ? 'image-off' : 'image'} size={32} tone="white" />
      {hasFailed && hasErrorText && (
        <Text tone="white" align="center">
          {t('report.photo.loadFailed')}
        </Text>
      )}
      {/* A disk cache would keep a photo on the phone after its author or a moderator has erased it. */}
      <Image
        source={{ uri: url }}
        cachePolicy="memory"
        transition={150}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
    </View>
  );
}
