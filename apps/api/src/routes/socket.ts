import type { WebSocket } from '@fastify/websocket';
import type { FastifyBaseLogger } from 'fastify';
import { HEARTBEAT_MS, Refusal, SOCKET_CLOSE, socketHelloSchema } from '@hlm/shared';
import type { Context } from '../services/context';
import { TeamFeed, TRY_AGAIN } from '../services/teams/teamFeed';
import { idInPath, type Api } from './shapes';

const HELLO_TIMEOUT_MS = 10_000;

function tokenIn(message: string): string | undefined {
  try {
    return socketHelloSchema.parse(JSON.parse(message)).token;
  } catch {
    return undefined;
  }
}

/** A peer that answers no ping for two beats is gone, though its connection may look open. */
function keepBeating(socket: WebSocket, beat: () => void): void {
  let unanswered = 0;
  const timer = setInterval(() => {
    if (++unanswered > 2) return socket.terminate();
    socket.ping();
    beat();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (unanswered = 0));
  socket.once('close', () => clearInterval(timer));
}

function serve(feed: TeamFeed, socket: WebSocket, teamId: string, log: FastifyBaseLogger): void {
  const refuseMessage = () => socket.close(SOCKET_CLOSE.badMessage);
  const helloTimer = setTimeout(refuseMessage, HELLO_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(helloTimer));

  socket.once('message', (hello) => {
    clearTimeout(helloTimer);
    const token = tokenIn(hello.toString());
    if (token === undefined) return refuseMessage();
    const { admitted, beat, leave } = feed.follow(teamId, token, socket);
    socket.on('message', refuseMessage).once('close', leave);
    keepBeating(socket, beat);
    admitted.catch((error: unknown) => {
      if (error instanceof Refusal) {
        return socket.close(error.status === 401 ? SOCKET_CLOSE.signedOut : SOCKET_CLOSE.notMember);
      }
      log.error(error);
      socket.close(TRY_AGAIN);
    });
  });
}

export function socketRoute(api: Api, context: Context): void {
  const feed = new TeamFeed(context);
  api.route({
    method: 'GET',
    url: '/teams/:id/socket',
    // The token comes in the first message, which keeps it out of proxies' logs.
    config: { public: true },
    schema: { summary: 'Follow a team’s change sets over a WebSocket', params: idInPath },
    async handler() {
      throw new Refusal(426, 'This address takes only a WebSocket');
    },
    wsHandler: (socket, { params, log }) => serve(feed, socket, params.id, log),
  });
}
