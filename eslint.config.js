const reactNativeConfig = require('@react-native/eslint-config/flat');

// Each directory of src/ and the others that it may import.
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'store', 'domain', 'theme'],
  screens: ['components', 'proposal', 'store', 'domain', 'theme'],
  components: ['domain', 'theme'],
  proposal: ['domain', 'theme'],
  store: ['sync', 'api', 'database', 'domain'],
  sync: ['api', 'database', 'domain'],
  api: ['domain'],
  database: ['domain'],
  domain: [],
  theme: [],
  device: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-document-scanner-plugin',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera',
  'react-native-webview',
];

const DEVICE_MESSAGE = 'Use the `device` object that <App> receives.';
const TEST_FILES = ['**/*.test.js', '**/__tests__/**'];

const DEV_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|e2e)/',
  message: 'Only tests may import development code.',
};

function createImportRules(forbiddenLayers) {
  const patterns = [
    DEV_IMPORTS,
    { group: NATIVE_LIBRARIES, message: DEVICE_MESSAGE },
    {
      regex: `^(\\./|(\\.\\./)+)(${forbiddenLayers.join('|')})/`,
      message:
        'Imports point one way: see ALLOWED_IMPORTS in eslint.config.js.',
    },
  ];
  const paths = [
    {
      name: 'react-native',
      importNames: ['AppState', 'Clipboard', 'Linking', 'Share'],
      message: DEVICE_MESSAGE,
    },
    {
      name: 'react-native',
      importNames: ['Alert'],
      message: 'Confirm in a sheet.',
    },
  ];
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

const layerConfigs = LAYERS.filter(layer => layer !== 'device').map(layer => ({
  files: [`src/${layer}/**`],
  ignores: TEST_FILES,
  rules: createImportRules(
    LAYERS.filter(
      other => other !== layer && !ALLOWED_IMPORTS[layer].includes(other),
    ),
  ),
}));

function declareGlobals(names) {
  return {
    globals: Object.fromEntries(names.map(name => [name, 'readonly'])),
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', '**/*.gen.*'] },
  ...reactNativeConfig,
  {
    rules: {
      'max-lines': ['error', 300],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['specs/**'],
    languageOptions: { parser: require('hermes-eslint') },
    // hermes-eslint resolves type names itself, and these rules fail under ESLint 9.
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'src/ behaves the same in every build.' },
        { name: 'fetch', message: DEVICE_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'src/ is written for phones only.',
        },
        {
          selector:
            "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal[value=' ']",
          message: 'A phone rejects a space outside <Text>.',
        },
      ],
    },
  },
  {
    files: ['src/*.js'],
    ignores: TEST_FILES,
    rules: createImportRules(['device']),
  },
  ...layerConfigs,
  {
    files: ['index.js', 'src/device/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
    },
  },
  {
    files: [
      '*.mjs',
      'benchmark/**',
      'dev/**',
      'e2e/**',
      'scripts/**',
      'jest.setup.js',
      ...TEST_FILES,
    ],
    languageOptions: declareGlobals([
      'AbortSignal',
      'Buffer',
      'Request',
      'Response',
      'btoa',
      'expect',
      'jest',
      'performance',
      'structuredClone',
    ]),
  },
  {
    files: ['benchmark/**', 'dev/preview/**', 'e2e/**'],
    languageOptions: declareGlobals([
      'Audio',
      'AudioContext',
      'CustomEvent',
      'MediaRecorder',
      'MutationObserver',
      'OffscreenCanvas',
      'createImageBitmap',
      'localStorage',
    ]),
  },
];
