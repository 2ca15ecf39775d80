import { Dimensions } from 'react-native';

/** Returns the `maxFontSizeMultiplier` prop of the Text or TextInput that rendered `element`; it is not in the DOM. */
function getMaxFontScale(element) {
  let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
  while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
  return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
}

/** Enlarges the app's text as the phone's font size setting does, which react-native-web ignores. */
export function simulateFontScale(fontScale) {
  if (fontScale === 1) return;
  Dimensions.get('window').fontScale = fontScale;

  function scaleNewText() {
    for (const element of document.querySelectorAll('[style*="_400Regular"], [style*="_700Bold"]')) {
      const { style, dataset } = element;
      if (dataset.scaledFontSize === style.fontSize) continue;
      const scale = Math.min(fontScale, getMaxFontScale(element));
      style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
      if (style.lineHeight) style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
      dataset.scaledFontSize = style.fontSize;
    }
  }

  new MutationObserver(scaleNewText).observe(document.body, { childList: true, subtree: true });
}
