// The phone's real requests and sockets, behind a signal that a test can take away.
import { WebSocket as NodeSocket } from 'ws';

export const network = { serverUrl: '', hasSignal: true };
const sockets = new Set<NodeSocket>();

export function setSignal(hasSignal: boolean): void {
  network.hasSignal = hasSignal;
  if (!hasSignal) sockets.forEach((socket) => socket.terminate());
}

jest.doMock('../../../platform/serverAddress', () => ({
  defaultServerAddress: () => network.serverUrl,
}));
jest.doMock('axios', () => {
  const axios = jest.requireActual('axios/dist/node/axios.cjs');
  const send = axios.getAdapter('http');
  axios.defaults.proxy = false;
  axios.defaults.adapter = (request) =>
    network.hasSignal
      ? send(request)
      : Promise.reject(new axios.AxiosError('Network Error', 'ERR_NETWORK'));
  return axios;
});

globalThis.WebSocket = class extends NodeSocket {
  constructor(url: string, protocols?: string[]) {
    super(url, protocols);
    // In Node, an error that nothing listens for is thrown.
    this.on('error', () => {});
    sockets.add(this);
    if (!network.hasSignal) this.terminate();
  }
} as never;

/** Someone else's requests, which need no signal of the phone's. The presets replace `fetch`. */
export function apiAs({ token }: { token: string }) {
  const api = jest.requireActual('axios/dist/node/axios.cjs').create({
    adapter: 'http',
    baseURL: network.serverUrl,
    headers: { authorization: `Bearer ${token}` },
  });
  api.interceptors.response.use(({ data }) => data);
  return api;
}
