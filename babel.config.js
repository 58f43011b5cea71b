module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {root: ['./src'], extensions: ['.ts', '.tsx', '.json']},
    ],
    [
      'transform-inline-environment-variables',
      {include: ['API_URL', 'SENTRY_DSN']},
    ],
    // zod uses `export * as`, and FormatJS uses class static blocks.
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
