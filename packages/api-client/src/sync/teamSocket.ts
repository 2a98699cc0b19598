import { HEARTBEAT_MS, SOCKET_CLOSE, socketPushSchema, type SocketPush } from '@hlm/shared';
import type { Http } from '../http';

export interface TeamSocketOptions {
  http: Http;
  teamId: string;
  WebSocket: typeof WebSocket;
  retryDelayMs: (failures: number) => number;
  onPush: (push: SocketPush) => void;
  /** Pushes may have been missed, and the team or the sign-in may be gone. */
  onLost: () => void;
}

function parsePush(data: unknown): SocketPush | undefined {
  try {
    return socketPushSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** One team's pushes. It reconnects by itself, also when the line falls silent. */
export class TeamSocket {
  private socket?: WebSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(readonly options: TeamSocketOptions) {
    this.connect();
  }

  /** Does nothing while a connection is open or opening. */
  connect(): void {
    if (this.socket) return;
    const { http, teamId, WebSocket, onPush } = this.options;
    const socket = new WebSocket(`${http.baseUrl.replace(/^http/, 'ws')}/teams/${teamId}/socket`);
    this.socket = socket;
    this.expectHeartbeat();
    socket.onopen = () => socket.send(JSON.stringify({ token: http.getToken() }));
    socket.onmessage = ({ data }) => {
      const push = parsePush(data);
      // A later release's push. If it changed the team, the next heartbeat's revision tells.
      if (!push) return;
      this.failures = 0;
      this.expectHeartbeat();
      onPush(push);
    };
    // A close always follows an error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) => this.lose(code !== SOCKET_CLOSE.signedOut);
  }

  close(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private expectHeartbeat(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.lose(), HEARTBEAT_MS * 2.5);
  }

  private lose(reconnect = true): void {
    this.close();
    if (reconnect)
      this.timer = setTimeout(() => this.connect(), this.options.retryDelayMs(this.failures++));
    this.options.onLost();
  }
}
