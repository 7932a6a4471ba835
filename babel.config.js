module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The FormatJS polyfills use static class blocks.
    '@babel/plugin-transform-class-static-block',
    [
      'transform-inline-environment-variables',
      {include: ['CLASP_API_URL', 'CLASP_WEB_URL']},
    ],
    'react-native-worklets/plugin',
  ],
  env: {
    test: {
      plugins: [
        // Jest runs CommonJS, and a test sets its own environment variables.
        '@babel/plugin-transform-dynamic-import',
        ['transform-inline-environment-variables', false],
      ],
    },
  },
};
