import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { SOCKET_CLOSE } from '@hlm/shared';
import { IN_MEMORY } from '../src/db/sqlite';
import { RATES } from '../src/rates';
import { startServer } from '../src/server';
import { smtpTransport } from '../src/services/accounts/mail';
import { issueCode } from '../src/services/accounts/signInCodes';
import { readSettings } from '../src/settings';
import { MINUTE_MS } from '../src/time';
import { clientOf, newEmail, PASSWORD } from './support/client';
import { follow } from './support/socket';
import { newTeam, refusal, statusesOf } from './support/team';
import { testServer } from './support/testServer';

const inbox = [];
let isMailDown = false;
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) =>
    done(isMailDown || address.startsWith('bounce') ? new Error('No such mailbox') : undefined),
  async onData(stream, { envelope }, done) {
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) });
    done();
  },
});
beforeAll(() => new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve)));
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const server = testServer(() => ({
  smtpUrl: `smtp://club:p%40ss@127.0.0.1:${smtp.server.address().port}`,
  mailFrom: 'Wolves <bench@example.org>',
  logLevel: 'silent',
  rates: { codes: RATES.codes, codesADay: RATES.codesADay },
}));

async function codeFor(email) {
  expect(await server.anonymous.post('/auth/code/request', { email })).toEqual({
    delivery: 'email',
  });
  return /code is (\d{6})/.exec(inbox.at(-1).text)[1];
}

const verify = (email, code, fields = {}) =>
  server.anonymous.send('POST', '/auth/code/verify', { email, code, ...fields });

async function signInByCode(email) {
  const { body } = await verify(email, await codeFor(email));
  return { ...clientOf(server.url, body.token), passwordVoided: body.passwordVoided };
}

const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const WRONG = refusal(401, 'This code is wrong or has expired', 'code');

test('an emailed code creates an account that has no password', async () => {
  const code = await codeFor(' Léa@Example.com ');
  expect(inbox.at(-1).to).toEqual(['léa@example.com']);
  expect(inbox.at(-1).text).toContain('From: Wolves <bench@example.org>');

  const typed = `${code.slice(0, 3)} ${code.slice(3)}`;
  const { body } = await verify('LÉA@example.com', typed, { displayName: 'Léa' });
  expect(body.passwordVoided).toBeUndefined();
  const coach = clientOf(server.url, body.token);
  expect(await coach.get('/account')).toMatchObject({ displayName: 'Léa', hasPassword: false });
  const login = { email: 'léa@example.com', password: PASSWORD };
  expect((await server.anonymous.send('POST', '/auth/login', login)).status).toBe(401);

  server.wait(60 * MINUTE_MS);
  expect(await coach.patch('/account', { password: PASSWORD })).toMatchObject({
    hasPassword: true,
  });
  expect((await server.anonymous.send('POST', '/auth/login', login)).status).toBe(200);
});

test('an address with nothing to see before its @ gives no invisible name', async () => {
  const coach = await signInByCode('\u3164@example.com');
  expect((await coach.get('/account')).displayName).toBe('Coach');
});

test('a code works once, even when sent twice at once', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  expect(statusesOf(await Promise.all([verify(email, code), verify(email, code)]))).toEqual([
    200, 401,
  ]);
});

test('a code works for its own address, for 10 minutes', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  expect(await verify(newEmail(), code)).toMatchObject(WRONG);
  server.wait(10 * MINUTE_MS);
  expect(await verify(email, code)).toMatchObject(WRONG);
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const email = newEmail();
  const code = await codeFor(email);
  await Promise.all(Array.from({ length: tries }, () => verify(email, otherThan(code))));
  expect((await verify(email, code)).status).toBe(status);
});

test('the first code sign-in shuts out whoever signed up under the address', async () => {
  const squatter = await server.signUp();
  await squatter.patch('/account', { pushToken: 'their phone' });
  const { closed } = await follow(squatter, (await newTeam(squatter)).id);

  const rightful = await signInByCode(squatter.email);

  expect(rightful.passwordVoided).toBe(true);
  expect(await rightful.get('/account')).toMatchObject({ hasPassword: false, pushToken: null });
  expect(await closed).toBe(SOCKET_CLOSE.signedOut);
  expect((await squatter.send('GET', '/teams')).status).toBe(401);
  const login = { email: squatter.email, password: PASSWORD };
  expect((await server.anonymous.send('POST', '/auth/login', login)).status).toBe(401);
});

test('a later code sign-in voids nothing, and can reset the password for 30 minutes', async () => {
  const email = newEmail();
  const first = await signInByCode(email);
  await first.patch('/account', { password: 'soon forgotten' });

  const second = await signInByCode(email);
  expect(second.passwordVoided).toBeUndefined();
  expect(await first.get('/account')).toMatchObject({ hasPassword: true });
  await second.patch('/account', { password: PASSWORD });

  server.wait(30 * MINUTE_MS);
  expect((await second.send('PATCH', '/account', { password: 'too late' })).status).toBe(403);
});

test('mail that can’t be sent is reported', async () => {
  const input = { email: 'bounce@example.com' };
  expect(await server.anonymous.send('POST', '/auth/code/request', input)).toMatchObject(
    refusal(503, /could not be emailed/),
  );
});

test('a mail failure leaves the delivered code good, and uses up no allowance', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  isMailDown = true;
  const statuses = [];
  for (let count = 0; count < 6; count++) {
    statuses.push((await server.anonymous.send('POST', '/auth/code/request', { email })).status);
  }
  isMailDown = false;
  expect(statuses).toEqual(Array(6).fill(503));
  expect((await verify(email, code)).status).toBe(200);
  for (let count = 0; count < 4; count++) await codeFor(email);
});

test.each([
  ['smtp://mail.example.com:587', true],
  ['smtp://mail.example.com:25?requireTLS=false', false],
  ['smtp://localhost:25', false],
])('mail through %s insists on TLS: %s', (url, insists) => {
  expect(smtpTransport(url).options.requireTLS).toBe(insists);
});

test('a current password is checked whenever it is given, even just after a code', async () => {
  const coach = await signInByCode(newEmail());
  await coach.patch('/account', { password: PASSWORD });
  for (const currentPassword of ['wrong', '']) {
    expect(
      await coach.send('PATCH', '/account', { password: 'new secret', currentPassword }),
    ).toMatchObject(refusal(403, /current password/, 'currentPassword'));
  }
});

test('a right code can ask before it makes an account, and works again after', async () => {
  const email = newEmail();
  const code = await codeFor(email);
  const asking = { mayCreateAccount: false };
  expect(await verify(email, otherThan(code), asking)).toMatchObject(WRONG);
  expect(await verify(email, code, asking)).toMatchObject(
    refusal(404, 'No account has this address', 'mayCreateAccount'),
  );
  expect(await server.dump(['signInCodes'])).not.toContain(email);
  expect((await verify(email, code)).status).toBe(200);
});

test('a right code can ask before it voids a password, and works again after', async () => {
  const coach = await server.signUp();
  const code = await codeFor(coach.email);
  expect(await verify(coach.email, code, { mayVoidPassword: false })).toMatchObject(
    refusal(409, /would void/, 'mayVoidPassword'),
  );
  expect(await coach.get('/account')).toMatchObject({ hasPassword: true });
  expect((await verify(coach.email, code)).body.passwordVoided).toBe(true);
});

test('without SMTP_URL the code goes to the console, and not in the answer', async () => {
  const log = jest.spyOn(console, 'log').mockImplementation();
  const plain = await startServer(readSettings({ PORT: '0', DATA_DIR: IN_MEMORY }));
  const email = newEmail();
  const answer = await clientOf(plain.url).post('/auth/code/request', { email });
  const code = log.mock.calls[0][0].slice(-6);
  const signedIn = await clientOf(plain.url).send('POST', '/auth/code/verify', { email, code });
  await plain.close();
  log.mockRestore();
  expect(answer).toEqual({ delivery: 'console' });
  expect(signedIn.status).toBe(200);
});

test.each([
  ['TRUST_PROXY is set', { TRUST_PROXY: 'true' }, {}],
  ['a proxy passed the request on', {}, { 'x-forwarded-for': '192.0.2.1' }],
  ['the request names another host', {}, { host: 'hockey.example.org' }],
  ['the page came from another host', {}, { origin: 'https://hockey.example.org' }],
])('without SMTP_URL no code is logged or voided when %s', async (_when, env, headers) => {
  const log = jest.spyOn(console, 'log').mockImplementation();
  const shared = await startServer({
    ...readSettings({ PORT: '0', DATA_DIR: IN_MEMORY, ...env }),
    logLevel: 'silent',
  });
  const email = newEmail();
  const code = await issueCode(shared.context.storage.db, email, shared.context.now());
  const answer = await shared.app.inject({
    method: 'POST',
    url: '/auth/code/request',
    payload: { email },
    headers,
  });
  const signedIn = await clientOf(shared.url).send('POST', '/auth/code/verify', { email, code });
  await shared.close();
  const logged = log.mock.calls.flat();
  log.mockRestore();
  expect([answer.json(), logged, signedIn.status]).toEqual([{ delivery: 'operator' }, [], 200]);
});
