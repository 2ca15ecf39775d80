import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenSheets } from '../../context/SheetContext.jsx';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useTheme } from '../../hooks/useTheme.js';
import { Touchable } from './Touchable.jsx';

const HANDLE_HEIGHT = 28;
const ESTIMATED_CONTENT_HEIGHT = 320;

/** The backdrop has an English label and hint, so screen readers get the sheet's close button instead. */
function renderBackdrop(backdropProps) {
  return (
    <View aria-hidden pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop {...backdropProps} appearsOnIndex={0} disappearsOnIndex={-1} />
    </View>
  );
}

/**
 * A bottom sheet that is open while mounted; render it last in a full-screen view. It is as high as its content, up to
 * `maxHeightRatio` of the window, and then scrolls above its `footer`. `isModal` dims the screen behind it.
 */
export function Sheet({
  onClose,
  onHeightChange,
  edgeColor,
  footer,
  isModal = false,
  maxHeightRatio = 0.85,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { setOpenSheetCount } = useOpenSheets();
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);
  const [footerHeight, setFooterHeight] = useState(0);
  const maxHeight = useWindowDimensions().height * maxHeightRatio;
  const height = Math.ceil(Math.min(HANDLE_HEIGHT + contentHeight + footerHeight, maxHeight));
  const reportHeight = useEffectEvent((sheetHeight) => onHeightChange?.(sheetHeight));

  useBackHandler(onClose, isFocused);

  useEffect(() => {
    reportHeight(height);
  }, [height]);

  useEffect(() => {
    if (!isFocused) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isFocused, setOpenSheetCount]);

  return (
    <View
      accessibilityViewIsModal={isModal}
      onAccessibilityEscape={() => onClose()}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        snapPoints={[height]}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top}
        // By default the sheet is one slider named "Bottom Sheet", which hides its controls from VoiceOver.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        handleComponent={null}
        backgroundComponent={null}
        backdropComponent={isModal ? renderBackdrop : undefined}
      >
        <View
          className="flex-1 rounded-t-[32px] border-t-[3px] bg-background"
          style={{ borderColor: edgeColor ?? colors.accent }}
        >
          <Touchable
            aria-label={t('common.close')}
            onPress={() => onClose()}
            hitSlop={12}
            className="h-[25px] w-24 items-center justify-center self-center"
          >
            <View className="h-1 w-10 rounded-full bg-secondary/50" />
          </Touchable>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-5 pb-1" onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}>
              {children}
            </View>
          </BottomSheetScrollView>
          <View
            className="gap-2.5 px-5 pt-2"
            style={{ paddingBottom: insets.bottom + 12 }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </View>
      </BottomSheet>
    </View>
  );
}
