const { availableParallelism } = require('node:os');

/** Libraries that ship only as ES modules or as untranspiled source. */
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'moti',
  'mpg123-decoder',
  '@wasm-audio-decoders',
  'simple-yenc',
  'lucide-react-native',
  '@shopify/flash-list',
  '@exodus/bytes',
  'ensure-string',
  'htmlparser2',
  'dom',
  'entities',
  'pbf',
  'unpdf',
];

const shared = {
  // Exported only for `import`, which Jest turns into `require`.
  moduleNameMapper: {
    '^unpdf/pdfjs$': '<rootDir>/node_modules/unpdf/dist/pdfjs.mjs',
  },
  modulePathIgnorePatterns: ['<rootDir>/(apps/mobile|dev)/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};

const babel = (caller) => [
  'babel-jest',
  {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller,
  },
];

/** Components and routes (`*.test.tsx`), under a phone's preset. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup-phone.ts'],
  transform: {
    '\\.[jt]sx?$': babel({ name: 'metro', bundler: 'metro', platform }),
    '\\.[cm]js$': babel({ name: 'metro', bundler: 'metro', platform }),
  },
});

module.exports = {
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'rules',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/zoned-environment.js',
      setupFiles: ['<rootDir>/test/setup-rules.ts'],
      transform: {
        '\\.[cm]?[jt]sx?$': [
          'babel-jest',
          {
            presets: ['@babel/preset-typescript'],
            plugins: [
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-dynamic-import',
              'babel-plugin-transform-import-meta',
              '@babel/plugin-transform-modules-commonjs',
            ],
          },
        ],
      },
    },
    phone('ios'),
    phone('android'),
  ],
};
