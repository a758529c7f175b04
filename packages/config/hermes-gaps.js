const message = 'Hermes lacks this, and browser tests would hide that.';

const methods = ['toSorted', 'toReversed', 'toSpliced'];
const members = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Intl: [
    'Segmenter',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'DurationFormat',
    'Locale',
  ],
};

/** Lint rules for code that runs on the phone. */
module.exports = {
  'no-restricted-globals': [
    'error',
    { name: 'WebAssembly', message },
    { name: 'Buffer', message },
    {
      name: '__DEV__',
      message: 'The entry hands services in; nothing branches on the build.',
    },
  ],
  'no-restricted-properties': [
    'error',
    ...methods.map((property) => ({ property, message })),
    ...Object.entries(members).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message }))
    ),
    {
      property: 'getIpAddressAsync',
      message: 'On the web this calls an outside host.',
    },
  ],
};
