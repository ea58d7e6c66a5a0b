const NATIVE_ONLY_LIBRARIES = [
  '@env',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-blob-util',
  'react-native-date-picker',
  'react-native-geolocation-service',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-mmkv',
  'react-native-share',
  'react-native-webview',
].map(name => ({
  name,
  message: 'Only src/services/native may import it. Call useServices().',
}));

const NETWORK_LIBRARIES = ['openapi-fetch', 'socket.io-client'].map(name => ({
  name,
  message: 'Only src/networking may import it.',
}));

const PRODUCTION_CODE = ['index.js', 'App.tsx', 'src'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/server/', '/src/networking/generated/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          {
            target: PRODUCTION_CODE,
            from: ['dev', 'e2e', '__tests__'],
            message: 'Production code gets its stand-ins from the entry point.',
          },
          {
            target: ['App.tsx', 'src/!(services)/**', 'src/services/*'],
            from: 'src/services/native',
            message: 'Only an entry point builds the native services.',
          },
          {
            target: ['src/screens', 'src/components'],
            from: 'src/networking',
            message: 'Screens reach the network through src/hooks.',
          },
        ],
      },
    ],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['dev/preview/**'], rules: { 'no-alert': 'off' } },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': ['error', ...NATIVE_ONLY_LIBRARIES],
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/services/native/**', 'src/networking/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'fetch',
          'WebSocket',
          'XMLHttpRequest',
        ],
        'no-restricted-imports': [
          'error',
          ...NATIVE_ONLY_LIBRARIES,
          ...NETWORK_LIBRARIES,
        ],
      },
    },
  ],
};
