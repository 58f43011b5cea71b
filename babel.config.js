/* global URL */
/** Fails the release build of an app that would send its token in cleartext. */
function assertHttpsUrl(variableName) {
  const value = process.env[variableName];
  if (value && !(value.startsWith('https://') && URL.canParse(value))) {
    throw new Error(
      `${variableName} must be an https:// URL in a release build, received "${value}"`,
    );
  }
}

const INLINED_VARIABLES = ['API_URL', 'SENTRY_DSN'];

module.exports = api => {
  if (api.env('production')) {
    INLINED_VARIABLES.forEach(assertHttpsUrl);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // React Compiler must be first.
      'babel-plugin-react-compiler',
      [
        'module-resolver',
        {root: ['./src'], extensions: ['.ts', '.tsx', '.json']},
      ],
      ['transform-inline-environment-variables', {include: INLINED_VARIABLES}],
      // zod uses `export * as`, and FormatJS uses class static blocks.
      '@babel/plugin-transform-export-namespace-from',
      '@babel/plugin-transform-class-static-block',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
