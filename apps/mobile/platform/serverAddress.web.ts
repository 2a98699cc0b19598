/** The address of the API when the build names none: the machine that served the page. */
export const defaultServerAddress = (): string =>
  __DEV__ ? `http://${location.hostname}:4000` : location.origin;
