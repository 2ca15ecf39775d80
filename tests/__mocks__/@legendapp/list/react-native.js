import { FlatList } from 'react-native';

/** LegendList renders no row until the native side has measured it. FlatList takes the same props. */
export function LegendList(props) {
  return <FlatList {...props} initialNumToRender={1000} disableVirtualization />;
}
