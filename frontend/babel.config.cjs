const apiUrl = require('./apiUrl.cjs');

module.exports = (babel) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-define',
      { 'process.env.PADO_API_URL': apiUrl({ isRelease: babel.env('production') }) },
    ],
    // Zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
});
