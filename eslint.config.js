import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettier from 'eslint-config-prettier';
import globals from 'globals';
import { folderZones } from './scripts/support/folderOrder.js';

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const hostCode = { regex: '(^|/)server/', message: 'Only the server may import server/.' };
const testCode = {
  regex: '(^|/)(test|e2e|__tests__)/',
  message: 'Only tests import test code. What they share with the demo and the bench is in sample/.',
};
const coreUseCases = {
  regex: '/core/(?!common/|[a-z]+/(rules|schemas|words)(/|\\.js$|$))',
  message: 'The app imports only rules and schemas from core/. Use cases belong to the stand-in.',
};
const platformCode = {
  regex: '^(node:|react|expo|fastify|@fastify/|pg$|better-sqlite3$)|(^|/)(app|server)/',
  message: 'core/ runs on the server and on phones: platform parts are handed in.',
};
const impureCode = {
  regex: '^(kysely|@date-fns/tz)$|/(database|runtime)/',
  message: 'The app imports this file, so it may not reach the database or named time zones.',
};

// Airbnb also bans for…of, for old browsers; queries in one transaction must run in order.
const BANNED_SYNTAX = ['ForInStatement', 'LabeledStatement', 'WithStatement'];

// Node and browsers have these, so no test would notice. A phone's engine, Hermes, cannot be relied on for them.
const NOT_ON_HERMES = [
  'CallExpression > MemberExpression.callee[property.name=/^(toSorted|toSpliced|toReversed|formatToParts|formatRange|union|intersection|difference|isSubsetOf|isWellFormed|toWellFormed|throwIfAborted)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name=/^(Array|Promise|RegExp)$/][property.name=/^(fromAsync|try|escape)$/]',
  'MemberExpression[object.name="Intl"][property.name=/^(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.type="Identifier"][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'This also runs on phones, where Hermes may lack it.' }));

const BARE_TEXT = {
  selector: String.raw`JSXElement[openingElement.name.name!="Text"] > :matches(JSXText[value=/\S/], JSXText[value=/^ +$/], JSXExpressionContainer[expression.type=/Literal$/])`,
  message: 'A phone draws words only inside <Text>.',
};

// Airbnb's React rules declare every browser global.
const NO_BROWSER = Object.fromEntries(Object.keys(globals.browser).map((name) => [name, 'off']));
const PHONE_GLOBALS = Object.fromEntries(
  [
    ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'queueMicrotask', 'performance'],
    ...['requestAnimationFrame', 'cancelAnimationFrame', 'console', 'process', '__DEV__', 'structuredClone'],
    ...['AbortController', 'TextDecoder', 'TextEncoder', 'URL', 'URLSearchParams'],
  ].map((name) => [name, 'readonly']),
);

export default [
  { ignores: ['app/dist/', 'app/.expo/', 'app/ios/', 'app/android/', '.cache/', 'test-results/'] },
  plugins.stylistic,
  plugins.importX,
  plugins.react,
  plugins.reactA11y,
  plugins.reactHooks,
  ...configs.base.recommended,
  ...configs.react.recommended.map((config) => ({ ...config, files: ['app/**/*.{js,jsx}'] })),
  prettier,
  {
    files: ['**/*.{js,jsx,cjs,mjs}'],
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      'no-restricted-syntax': ['error', ...BANNED_SYNTAX],
      'no-await-in-loop': 'off',
      'no-continue': 'off',
      'import-x/prefer-default-export': 'off',
      'import-x/no-rename-default': 'off',
      'import-x/no-relative-packages': 'off',
      'import-x/no-useless-path-segments': ['error', { noUselessIndex: false }],
      'import-x/extensions': ['error', 'ignorePackages'],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: true }],
      'no-param-reassign': [
        'error',
        { props: true, ignorePropertyModificationsFor: ['state', 'draft', 'request'] },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    ignores: ['core/**', 'app/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['core/**', 'server/**'],
    rules: { 'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['core/**'],
    rules: {
      ...forbidImports(platformCode),
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: folderZones }],
    },
  },
  {
    files: ['core/common/**', 'core/*/rules/**', 'core/*/schemas/**', 'core/*/{rules,schemas}.js'],
    rules: forbidImports(platformCode, impureCode),
  },
  {
    files: ['scripts/**', 'bench/**', 'server/cli.js', 'server/commands/**'],
    rules: { 'no-console': 'off' },
  },
  { files: ['sample/**', 'scripts/**', 'bench/**', 'server/**'], rules: forbidImports(testCode) },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.{js,jsx}'],
    languageOptions: {
      globals: { ...NO_BROWSER, ...PHONE_GLOBALS, ...globals.commonjs },
    },
    settings: { 'import-x/ignore': ['node_modules'] },
    rules: {
      ...forbidImports(hostCode, coreUseCases),
      // Metro picks a platform twin only when the extension is left out.
      'import-x/extensions': 'off',
      'import-x/no-extraneous-dependencies': [
        'error',
        { packageDir: [import.meta.dirname, `${import.meta.dirname}/app`] },
      ],
      'react/react-in-jsx-scope': 'off',
      'react/jsx-uses-react': 'off',
      'react/prop-types': 'off',
      'react/require-default-props': 'off',
      'react/jsx-props-no-spreading': 'off',
    },
  },
  {
    files: ['core/**/*.js', 'app/**/*.{js,jsx}'],
    // Sheets are imported on the server only.
    ignores: ['**/*.web.*', 'app/__tests__/**', 'core/staffImport/**'],
    rules: { 'no-restricted-syntax': ['error', ...BANNED_SYNTAX, ...NOT_ON_HERMES, BARE_TEXT] },
  },
  {
    files: [
      'app/**/*.web.*',
      // These ask for the platform first.
      'app/components/ErrorBoundary.jsx',
      'app/hooks/attendance/useSelfie.js',
      'app/hooks/useUnsavedPrompt.js',
      'app/services/api/client.js',
    ],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.gjs.js'],
    languageOptions: { globals: { ARGV: 'readonly' } },
    rules: { 'import-x/no-unresolved': 'off', 'import-x/extensions': 'off', 'no-restricted-globals': 'off' },
  },
  { files: ['app/services/standIn/**'], rules: forbidImports(hostCode) },
  {
    files: ['app/*.config.js', 'app/__tests__/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
