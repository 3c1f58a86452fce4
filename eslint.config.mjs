import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const globalsMissingOnPhone = [
  'Buffer',
  'crypto',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'process',
  'sessionStorage',
  'structuredClone',
  'TextDecoder',
  'window',
];
const intlMembersMissingInHermes = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

// The directories of src/, lowest first. A module imports from its own layer and lower ones only.
const layers = [
  ['adapters', 'api', 'i18n', 'lib', 'theme'],
  ['store'],
  ['components'],
  ['screens'],
  ['navigation'],
];

function createImportRule(extraPatterns) {
  return [
    'error',
    {
      paths: ['lucide-react-native', 'date-fns', 'date-fns/locale'].map(name => ({
        name,
        allowTypeImports: true,
        message: 'Import by subpath; Metro does not tree-shake the package root.',
      })),
      patterns: [
        { group: ['**/dev/**'], message: 'Production code must not import dev/.' },
        ...extraPatterns,
      ],
    },
  ];
}

function createLayerConfig(directories, layerIndex) {
  const higherModules = [...layers.slice(layerIndex + 1).flat(), 'App', 'web'];
  const pattern = {
    regex: `^(\\.\\./)+(${higherModules.join('|')})(/|$)`,
    message: `${directories.join(', ')} must not import from a higher layer.`,
  };
  return {
    files: directories.map(directory => `src/${directory}/**/*.{ts,tsx}`),
    ignores: testFiles,
    rules: { 'no-restricted-imports': createImportRule([pattern]) },
  };
}

export default defineConfig(
  { ignores: ['android', 'ios', 'server', 'build', 'test-results', 'src/api/generated.ts'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{src,web,dev}/**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Reports libraries that React Compiler would skip; the project does not use the compiler.
      'react-hooks/incompatible-library': 'off',
    },
  },
  {
    files: ['{src,web}/**/*.{ts,tsx}', 'index.js'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': createImportRule([]),
    },
  },
  ...layers.map(createLayerConfig),
  {
    // Jest and the browser have all of these, so no test would notice them.
    files: ['src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        ...globalsMissingOnPhone.map(name => ({ name, message: 'A phone does not have it.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...intlMembersMissingInHermes.map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not have it.',
        })),
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
