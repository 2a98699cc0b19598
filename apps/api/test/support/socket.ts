import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A team's socket, with all that it has been sent. */
export async function connect(url: string, teamId: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/teams/${teamId}/socket`);
  const pushes: Record<string, unknown>[] = [];
  socket.on('message', (text) => pushes.push(JSON.parse(text.toString())));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => undefined);

  let read = 0;
  async function next() {
    if (read === pushes.length) {
      const code = await Promise.race([once(socket, 'message').then(() => 0), closed]);
      if (read === pushes.length) throw new Error(`The socket closed with ${code}`);
    }
    return pushes[read++]!;
  }
  return { socket, pushes, closed, next };
}

/** Connects, sends the token, and waits for the first heartbeat. */
export async function follow({ url, token }: { url: string; token?: string }, teamId: string) {
  const connection = await connect(url, teamId);
  connection.socket.send(JSON.stringify({ token }));
  return { ...connection, heartbeat: await connection.next() };
}
