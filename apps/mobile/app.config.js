// A release build on Android refuses plain http, unless that is what its server speaks.
const usesCleartextTraffic = /^\s*http:/i.test(process.env.EXPO_PUBLIC_API_URL ?? '');

module.exports = ({ config }) => ({
  ...config,
  plugins: [...config.plugins, ['expo-build-properties', { android: { usesCleartextTraffic } }]],
});
