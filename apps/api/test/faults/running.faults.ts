import { execFileSync } from 'node:child_process';
import { clientOf, signUp } from '../support/client';
import { newSite, runServer } from '../support/serverProcess';
import { newTeam } from '../support/team';

let site;
afterEach(() => site.clear());

test('a second process on one SQLite folder is refused, and a killed one leaves no lock', async () => {
  site = await newSite('sqlite');
  const first = await site.start();
  expect(await runServer(site.env).exited).toMatchObject({
    code: 1,
    output: expect.stringContaining('Another server is using'),
  });
  expect((await first.stop('SIGKILL')).output).toContain('a new, empty one was made');
  expect((await (await site.start()).stop()).output).not.toContain('new, empty');
});

(process.platform === 'linux' ? test : test.skip)(
  'a disk that takes no more fails the health check, and the log has the cause',
  async () => {
    site = await newSite('sqlite');
    const server = await site.start();
    const team = await newTeam(await signUp(server.url));
    const limitFiles = (size) =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${size}:`]);

    limitFiles(0);
    await expect(team.addPlayer(1)).rejects.toThrow('answered 500');
    expect((await clientOf(server.url).send('GET', '/health')).status).toBe(503);
    limitFiles('unlimited');
    await team.addPlayer(1);

    const { output } = await server.stop();
    expect(output).toContain('disk I/O error');
    expect(output).not.toContain('cannot rollback');
  },
);

test('a proxy without TRUST_PROXY, and a lockout, are each logged once', async () => {
  site = await newSite();
  const server = await site.start();
  const guess = { email: 'coach@example.com', password: 'a guess' };
  for (let count = 0; count < 13; count++) {
    await clientOf(server.url).send('POST', '/auth/login', guess, {
      'x-forwarded-for': '192.0.2.1',
    });
  }
  const { output } = await server.stop();
  expect(output.match(/Set TRUST_PROXY/g)).toHaveLength(1);
  expect(output.match(/limit on wrongPasswordsFromNetwork/g)).toHaveLength(1);
  expect(output).not.toContain(guess.email);
});

test('behind a proxy with no mail, codes stay out of the log, and a command makes one', async () => {
  site = await newSite();
  const server = await site.start({ TRUST_PROXY: 'true' });
  const [anyone, email] = [clientOf(server.url), 'coach@example.com'];
  expect(await anyone.post('/auth/code/request', { email })).toEqual({ delivery: 'operator' });

  const made = await runServer(site.env, 'code', ' Coach@Example.com').exited;
  const [code] = /\d{6}/.exec(made.output)!;
  expect(await anyone.post('/auth/code/verify', { email, code })).toMatchObject({
    user: { email },
  });
  const { output } = await server.stop();
  expect(output).toContain('hockey-lineup-manager code EMAIL');
  expect(output).not.toContain(email);
});
