import { LegendList } from '@legendapp/list/react-native';
import { useWindowDimensions, View } from 'react-native';
import { useBottomPadding } from './Screen.jsx';

/**
 * A virtualised list of `items` with an `id`, for a `Screen` with `isScrollable={false}`. `renderItem` receives
 * `(item, index)`. Other props, such as `onRefresh` and `onEndReached`, go to LegendList.
 */
export function List({ items, renderItem, header, footer, emptyState, isTab = false, ...listProps }) {
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomPadding(isTab);
  return (
    <LegendList
      data={items}
      extraData={renderItem}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View className="px-5 pb-2.5">{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 px-5 pb-3">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-3 px-5">{footer}</View> : null}
      ListEmptyComponent={emptyState ? <View className="px-5">{emptyState}</View> : null}
      estimatedItemSize={86}
      estimatedListSize={{ width, height }}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
    />
  );
}
