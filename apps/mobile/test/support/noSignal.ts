// The phone has no signal.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios/dist/node/axios.cjs');
  axios.defaults.adapter = () =>
    Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK'));
  return axios;
});
jest.mock('../../platform/serverAddress', () => ({
  defaultServerAddress: () => 'http://127.0.0.1:4000',
}));
globalThis.WebSocket = class {
  close() {}
} as never;
