import { View } from 'react-native';
import { Touchable } from './Touchable.jsx';

/** A bordered surface with padding. With `onPress` it is a button. */
export function Card({ className = '', ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return <Surface className={`rounded-2xl border-2 border-border bg-card p-3.5 ${className}`} {...props} />;
}
