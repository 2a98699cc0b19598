import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

let server: ChildProcess;
beforeAll(() => {
  server = fork(require.resolve('./serverProcess.ts'), { execArgv: ['--import', 'tsx'] });
});
afterAll(() => server.disconnect());

export async function askServer(name: 'seed' | 'freezeAt', value?: number) {
  server.send([name, value]);
  const [answer] = await once(server, 'message');
  return answer;
}
