import { Text } from './Text.jsx';

export function SectionLabel({ children }) {
  return (
    <Text role="heading" variant="label" tone="secondary" className="mt-2">
      {children}
    </Text>
  );
}
