/** Removes the `Intl` constructors that Hermes lacks, so that code using one fails in tests too. */
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'Locale',
]) {
  Reflect.deleteProperty(Intl, name);
}
