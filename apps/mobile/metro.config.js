const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// Metro would otherwise reuse cached code that holds an earlier build's server address.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
