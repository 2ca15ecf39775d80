import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Text } from '../../../components/ui/Text.jsx';

describe('screen readers', () => {
  it('announces a live text when it appears and when it changes', () => {
    render(<Text aria-live="polite">Wrong code</Text>);

    screen.rerender(<Text aria-live="polite">Code expired</Text>);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Wrong code'], ['Code expired']]);
  });

  it('announces no other text', () => {
    render(<Text>Rewards</Text>);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

it('sets no line height on a text that adjusts its font size', () => {
  render(<Text adjustsFontSizeToFit>300 m</Text>);

  expect(StyleSheet.flatten(screen.getByText('300 m').props.style)).not.toHaveProperty('lineHeight');
});
