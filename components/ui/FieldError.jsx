import { Text } from './Text.jsx';

/** The error below an input, which screen readers announce. Without a `message` it renders nothing. */
export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="danger">
      {message}
    </Text>
  );
}
