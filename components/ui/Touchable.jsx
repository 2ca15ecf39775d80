import { Pressable } from 'react-native';

/** The base of every control: a Pressable that has a role and dims while pressed. */
export function Touchable({ role = 'button', className = '', ...props }) {
  return <Pressable role={role} className={`active:opacity-60 ${className}`} {...props} />;
}
