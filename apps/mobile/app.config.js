// A release build on Android refuses plain http, unless that is what its server speaks.
const usesCleartextTraffic = /^\s*http:/i.test(process.env.EXPO_PUBLIC_API_URL ?? '');

const buildProperties = {
  android: { usesCleartextTraffic },
  // Without the scene life cycle, a build made with Xcode 27 fails at launch.
  ios: { enableSceneSupport: true },
};

module.exports = ({ config }) => ({
  ...config,
  plugins: [...config.plugins, ['expo-build-properties', buildProperties]],
});
