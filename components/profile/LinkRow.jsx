import { router } from 'expo-router';
import { Row } from '../ui/Row.jsx';

/** A `Row` that opens the screen at `href`. */
export function LinkRow({ href, ...rowProps }) {
  return <Row onPress={() => router.navigate(href)} {...rowProps} />;
}
