// Importing these packages installs globals.
const EAGER_PACKAGES = new Set(['expo', 'expo-asset']);

const testOptions = {
  // Metro selects this profile for Hermes. Jest names no engine, and would get ES5 output.
  unstable_transformProfile: 'hermes-stable',
  // Each test file has its own module registry, so it should load only the modules that it uses.
  lazyImports: (specifier) => !EAGER_PACKAGES.has(specifier),
};

module.exports = {
  presets: ['babel-preset-expo'],
  env: { test: { presets: [['babel-preset-expo', testOptions]] } },
};
