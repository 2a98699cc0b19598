import { NativeModules } from 'react-native';

/** The address of the API when the build names none: the machine that served the bundle. */
export function defaultServerAddress(): string {
  if (!__DEV__)
    throw new Error('This build has no server. Set EXPO_PUBLIC_API_URL when building it.');
  return `http://${new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname}:4000`;
}
