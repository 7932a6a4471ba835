const devAndWebImports = {
  group: ['**/dev/**', '**/web/**'],
  message: 'Entry points pass dev and browser code in through services.',
};
const iconBarrel = {
  name: 'lucide-react-native',
  message: 'Import each icon from lucide-react-native/icons/<name>.',
};
const phoneOnlyLibraries = {
  group: [
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-clipboard/*',
    '@react-native-community/datetimepicker',
    'react-native-bootsplash',
    'react-native-camera-kit',
    'react-native-capture-protection',
    'react-native-device-info',
    'react-native-fast-image',
    'react-native-geolocation-service',
    'react-native-haptic-feedback',
    'react-native-image-*',
    'react-native-keychain',
    'react-native-maps',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-video',
    'react-native-webview',
  ],
  message: 'Phone-only libraries belong in src/services/native.',
};

const restrictImports = patterns => ({
  'no-restricted-imports': ['error', {paths: [iconBarrel], patterns}],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android',
    '/ios',
    '/server',
    '/dist',
    '/src/api/schema.ts',
  ],
  rules: {'@typescript-eslint/no-explicit-any': 'error'},
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: {node: true},
    },
    {files: ['test/**'], env: {jest: true}},
    {
      files: ['App.tsx', 'src/**'],
      rules: restrictImports([devAndWebImports, phoneOnlyLibraries]),
    },
    {
      files: ['index.js', 'src/services/native/**'],
      rules: restrictImports([devAndWebImports]),
    },
    {
      files: ['web/**'],
      rules: restrictImports([{group: ['**/dev/**']}, phoneOnlyLibraries]),
    },
    {
      files: ['src/**/*.tsx', 'web/**/*.tsx'],
      excludedFiles: ['*.test.tsx'],
      plugins: ['i18next'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: ['label', 'title', 'placeholder', 'aria-label', 'body'],
            },
            callees: {exclude: ['.*']},
            'object-properties': {include: ['label', 'title']},
          },
        ],
      },
    },
  ],
};
