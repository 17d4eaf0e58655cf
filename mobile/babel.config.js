// A browser has no use for the source text of worklets. As the first preset this runs last, after React Compiler.
const WEB_PRESETS = [
  { plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] },
  ['babel-preset-expo', { worklets: false, reanimated: false }],
];

module.exports = (api) => ({
  presets: api.caller((caller) => caller?.platform === 'web') ? WEB_PRESETS : ['babel-preset-expo'],
  // Jest runs CommonJS, where `import()` throws.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
});
