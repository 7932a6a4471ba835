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
};
