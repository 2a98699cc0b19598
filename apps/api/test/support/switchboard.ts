import type { IncomingHttpHeaders, IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Call {
  method: string;
  /** The path with its query. */
  url: string;
  headers: IncomingHttpHeaders;
  /** The request opens a WebSocket. Any fault but a delay drops it. */
  isSocket: boolean;
}

export interface Fault {
  /** Holds the request before anything else happens to it. */
  delayMs?: number;
  /** Holds the answer, after the write has taken effect. */
  delayAnswerMs?: number;
  /** Cuts the connection before or after the write takes effect. */
  drop?: 'before' | 'after';
  /** Answers this status, with a JSON refusal. */
  refuse?: number;
  /** Answers 200 with a Wi-Fi sign-in page. */
  wifiPage?: boolean;
}

export type ChooseFault = (call: Call) => Fault | undefined | Promise<Fault | undefined>;

export interface Switchboard {
  /** Asks `choose` about each request from now on, except browsers' CORS preflights. */
  set(choose: ChooseFault): void;
  clear(): void;
  /** Cuts every open WebSocket, with no closing handshake. */
  dropSockets(): void;
}

function answer(response: ServerResponse, status: number, type: string, body: string) {
  response
    .writeHead(status, { 'content-type': type, 'access-control-allow-origin': '*' })
    .end(body);
}

/** The server sends each JSON answer with a single `end`. */
function holdAnswer(response: ServerResponse, { delayAnswerMs = 0, drop }: Fault) {
  const end = response.end.bind(response) as (...args: unknown[]) => void;
  response.end = (...args: unknown[]) => {
    setTimeout(() => (drop ? response.destroy() : end(...args)), delayAnswerMs);
    return response;
  };
}

/** Steps between a listening server and its connections. The server knows nothing of it. */
export function attachSwitchboard(server: Server): Switchboard {
  let choose: ChooseFault = () => undefined;
  const sockets = new Set<Duplex>();

  async function faultFor({ method = '', url = '', headers }: IncomingMessage, isSocket: boolean) {
    if (method === 'OPTIONS') return {};
    const fault = (await choose({ method, url, headers, isSocket })) ?? {};
    if (fault.delayMs) await sleep(fault.delayMs, undefined, { ref: false });
    return fault;
  }

  const [serve] = server.listeners('request');
  server.removeAllListeners('request').on('request', async (request, response) => {
    const fault = await faultFor(request, false);
    if (fault.drop === 'before' || !server.listening) return response.destroy();
    if (fault.wifiPage) {
      return answer(response, 200, 'text/html', '<!doctype html><h1>Sign in to Rink Wi-Fi</h1>');
    }
    if (fault.refuse) {
      const message = `Refused with ${fault.refuse} by the switchboard`;
      return answer(response, fault.refuse, 'application/json', JSON.stringify({ message }));
    }
    if (fault.drop || fault.delayAnswerMs) holdAnswer(response, fault);
    serve!.call(server, request, response);
  });

  const [upgrade] = server.listeners('upgrade');
  server.removeAllListeners('upgrade').on('upgrade', async (request, socket, head) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy()).once('close', () => sockets.delete(socket));
    const { drop, refuse, wifiPage } = await faultFor(request, true);
    if (drop || refuse || wifiPage || socket.destroyed || !server.listening)
      return socket.destroy();
    upgrade!.call(server, request, socket, head);
  });

  return {
    set: (chooser) => void (choose = chooser),
    clear: () => void (choose = () => undefined),
    dropSockets: () => sockets.forEach((socket) => socket.destroy()),
  };
}
