import { getFontFamily } from '../ui/fonts.js';
import { Text } from '../ui/Text.jsx';

// Without it, a right-to-left paragraph moves a first group that has only digits to the other end.
const LEFT_TO_RIGHT_MARK = '\u200e';
const CODE_STYLE = { fontFamily: getFontFamily({ isBold: true }), letterSpacing: 0.5, writingDirection: 'ltr' };

/** A redemption code on one line, dimmed unless it `isValid`. Screen readers spell it. */
export function CodeText({ code, isValid }) {
  return (
    <Text
      aria-label={[...code].join(' ')}
      variant="heading"
      tone={isValid ? 'text' : 'secondary'}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      className="shrink"
      style={CODE_STYLE}
    >
      {LEFT_TO_RIGHT_MARK + code}
    </Text>
  );
}
