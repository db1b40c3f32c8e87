// Removes what Node has and Hermes lacks, so that code which relies on it fails here as it would on a device.
const MISSING_PROPERTIES: [object, string[]][] = [
  [globalThis, ['crypto', 'BroadcastChannel', 'WebAssembly']],
  [Array.prototype, ['toSorted']],
  [
    Intl,
    [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
];

for (const [target, names] of MISSING_PROPERTIES) {
  for (const name of names) Reflect.deleteProperty(target, name);
}
