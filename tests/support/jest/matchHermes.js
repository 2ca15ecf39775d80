// Hermes lacks these constructors, so the app must work without them.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale']) {
  delete Intl[name];
}
