import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** A folder of src/ may import from the rows below its own, and no others. */
const LAYERS = [
  ['navigation'],
  ['components'],
  ['hooks'],
  ['state'],
  ['storage'],
  ['climb'],
  ['course'],
  ['drawing', 'typeset'],
  ['algebra'],
  ['config', 'i18n', 'services', 'utils'],
];
const FIRST_PURE_LAYER = LAYERS.findIndex(layer => layer.includes('climb'));
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const banFolders = (folders, message) => ({
  regex: `^(\\.\\./)+(${folders.join('|')})(/|$)`,
  message,
});

const OUTSIDE_SRC = banFolders(
  ['native', 'dev', 'test'],
  'Services are handed in by the entry point.',
);
const REACT = {
  regex: '^(@?react|zustand)',
  allowTypeImports: true,
  message: 'From climb/ down, code is pure.',
};

const MISSING_IN_HERMES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'ListFormat'},
].map(ban => ({...ban, message: 'Hermes does not have it.'}));

const IMPURE_CALLS = [
  'CallExpression[callee.object.name="Math"][callee.property.name="random"]',
  'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map(selector => ({selector, message: 'Pass the seed or the time in.'}));

function rulesForFolder(folder, depth) {
  const notBelow = LAYERS.slice(0, depth + 1).flat();
  const forbidden = notBelow.filter(other => other !== folder);
  const isPure = depth >= FIRST_PURE_LAYER;
  const patterns = [
    OUTSIDE_SRC,
    banFolders(forbidden, 'Imports run one way: see docs/architecture.md.'),
    ...(isPure ? [REACT] : []),
  ];
  return {
    files: [`src/${folder}/**`],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', {patterns}],
      ...(isPure && {'no-restricted-syntax': ['error', ...IMPURE_CALLS]}),
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'out', 'test-results', '**/node_modules']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.tsx', '**/use*.ts'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['index.js', 'App.tsx', 'src/**', 'native/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'structuredClone', '__DEV__'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/\\S/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
          message:
            'Words live in JSON, and on a phone even a space outside a Text is an error.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {regex: '^[./]+/(dev|test)/', message: 'That never ships.'},
          ],
        },
      ],
    },
  },
  LAYERS.flatMap((layer, depth) =>
    layer.map(folder => rulesForFolder(folder, depth)),
  ),
  {
    files: ['**/*.{js,mjs,cjs}', ...TESTS],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
