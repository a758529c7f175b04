const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const tseslint = require('typescript-eslint');
const hermesGaps = require('./hermes-gaps');

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**', 'e2e/**'];
const SCRIPTS = ['**/scripts/**'];

/** Whole-library imports that would put every icon or function in the bundle. */
const BARRELS = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/cairo',
].map((name) => ({
  name,
  message: 'Import by deep path.',
  allowTypeImports: true,
}));

const DEV = {
  group: ['@earnstile/dev', '@earnstile/dev/*', '**/dev/**', '**/test/**'],
  message: 'Stand-ins are handed in by the dev entry.',
};
const APPS = {
  group: [
    '@earnstile/mobile',
    '@earnstile/mobile/*',
    '@earnstile/relay',
    '**/apps/**',
  ],
  message: 'Packages never import apps.',
};
const PLATFORM = {
  regex: '^(react|expo|node:|@earnstile/)',
  message: 'Core is pure rules.',
};

const forbid = (files, patterns) => ({
  files,
  ignores: [...TESTS, ...SCRIPTS],
  rules: { 'no-restricted-imports': ['error', { paths: BARRELS, patterns }] },
});

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '**/.turbo/',
      '**/generated/',
      '**/test-results/',
      '**/expo-env.d.ts',
    ],
  },
  ...expo,
  {
    // The compiler checks these, and much faster.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off'])
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...tseslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['{apps/mobile,packages}/**/*.{ts,tsx}'],
    ignores: [...TESTS, ...SCRIPTS],
    rules: { ...hermesGaps, 'no-console': 'error' },
  },
  {
    // These run in Node, where Metro does not inline `process.env`.
    files: ['{bench,e2e}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  forbid(['dev/**/*.{ts,tsx}'], []),
  forbid(['apps/**/*.{ts,tsx}'], [DEV]),
  forbid(['packages/**/*.{ts,tsx}'], [DEV, APPS]),
  forbid(['packages/core/**/*.ts'], [DEV, APPS, PLATFORM]),
  {
    files: ['{apps/mobile,packages/ui}/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
              'alt',
              'placeholder',
              'title',
              'label',
              'detail',
              'message',
              'hint',
              '.*Label',
            ],
          },
          callees: { exclude: ['.*'] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]',
          message: 'Colours belong in the tokens.',
        },
      ],
    },
  },
];
