import { randomUUID } from 'node:crypto';
import { SOCKET_CLOSE } from '@hlm/shared';
import { RATES } from '../src/rates';
import { MINUTE_MS } from '../src/time';
import { clientOf, newEmail, PASSWORD } from './support/client';
import { follow } from './support/socket';
import { newTeam, refusal, statusesOf } from './support/team';
import { testServer } from './support/testServer';

const server = testServer({ rates: RATES, trustProxy: 'loopback', logLevel: 'silent' });

const login = (email, password = PASSWORD, network = '192.0.2.1') =>
  server.anonymous.send('POST', '/auth/login', { email, password }, { 'x-forwarded-for': network });

const times = (count, action) => Promise.all(Array.from({ length: count }, action));

async function secondDevice({ email }) {
  return clientOf(server.url, (await login(email)).body.token);
}

test('an email is the same whatever its case and spaces', async () => {
  const coach = await server.signUp('Sam', '  Sam.Rivera@Example.com ');
  const { body } = await login('SAM.RIVERA@example.com  ');
  expect(body.user).toMatchObject({ id: coach.id, email: 'sam.rivera@example.com' });
});

test('an address gets one account, even when two sign up at once', async () => {
  const input = { email: newEmail(), password: PASSWORD, displayName: 'Sam' };
  const answers = await times(2, () => server.anonymous.send('POST', '/auth/signup', input));
  expect(statusesOf(answers)).toEqual([201, 409]);
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.signUp();
  const wrong = refusal(401, 'Wrong email or password');
  expect(await login(email, 'not the password')).toMatchObject(wrong);
  expect(await login(newEmail())).toMatchObject(wrong);
});

test('neither passwords nor tokens are stored', async () => {
  const { token } = await server.signUp();
  const stored = await server.dump();
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain(token);
});

test('signing out ends that device’s token and socket, and no other', async () => {
  const phone = await server.signUp();
  const tablet = await secondDevice(phone);
  const team = await newTeam(tablet);
  const [onPhone, onTablet] = [await follow(phone, team.id), await follow(tablet, team.id)];

  // This is how axios labels a POST with no body.
  const label = { 'content-type': 'application/x-www-form-urlencoded' };
  expect(await phone.post('/auth/logout', undefined, label)).toEqual({});

  expect(await onPhone.closed).toBe(SOCKET_CLOSE.signedOut);
  expect((await phone.send('GET', '/account')).status).toBe(401);
  await team.addPlayer(1);
  expect(await onTablet.next()).toMatchObject({ revision: 2 });
});

test('a new password needs the current one, and signs other devices out', async () => {
  const coach = await server.signUp();
  const other = await secondDevice(coach);
  const change = (fields) => coach.send('PATCH', '/account', { password: 'new secret', ...fields });

  expect(await change({})).toMatchObject(refusal(403, /current password/, 'currentPassword'));
  expect(await change({ currentPassword: 'wrong', displayName: 'Changed' })).toMatchObject(
    refusal(403, /current password/, 'currentPassword'),
  );
  expect(await change({ currentPassword: PASSWORD })).toMatchObject({
    status: 200,
    body: { displayName: 'Coach' },
  });

  expect((await login(coach.email)).status).toBe(401);
  expect((await login(coach.email, 'new secret')).status).toBe(200);
  expect((await other.send('GET', '/account')).status).toBe(401);
});

describe('rate limits', () => {
  test('guessing stops after 10 tries, for that account on that network alone', async () => {
    const [victim, neighbour] = [await server.signUp(), await server.signUp()];
    const guesses = await times(12, () => login(victim.email, 'a guess'));
    expect(statusesOf(guesses)).toEqual([...Array(10).fill(401), 429, 429]);

    const blocked = await login(victim.email);
    expect(blocked).toMatchObject(refusal(429, 'Too many tries. Try again in 15 minutes'));
    expect(Number(blocked.headers.get('retry-after'))).toBeGreaterThan(800);
    expect((await login(neighbour.email)).status).toBe(200);
    expect((await login(victim.email, PASSWORD, '192.0.2.2')).status).toBe(200);

    server.wait(15 * MINUTE_MS);
    expect((await login(victim.email)).status).toBe(200);
  });

  test('guessing from many networks stops after 100 tries', async () => {
    const email = newEmail();
    const guesses = await times(101, (_, index) => login(email, 'a guess', `198.51.100.${index}`));
    expect(statusesOf(guesses)).toEqual([...Array(100).fill(401), 429]);
  });

  test('a password reset ends the lockout, on every network', async () => {
    const { email } = await server.signUp();
    await times(100, (_, index) => login(email, 'a guess', `192.0.2.${index % 10}`));
    expect((await login(email, PASSWORD, '192.0.2.99')).status).toBe(429);

    await server.anonymous.post('/auth/code/request', { email });
    const code = server.codes.get(email);
    const { token } = await server.anonymous.post('/auth/code/verify', { email, code });
    await clientOf(server.url, token).patch('/account', { password: 'new secret' });
    expect((await login(email, 'new secret')).status).toBe(200);
  });

  test('right passwords never count', async () => {
    const { email } = await server.signUp();
    for (let count = 0; count < 15; count++) expect((await login(email)).status).toBe(200);
  });

  test('an address gets 5 codes in 15 minutes', async () => {
    const request = (email) => server.anonymous.send('POST', '/auth/code/request', { email });
    const email = newEmail();
    expect(statusesOf(await times(6, () => request(email)))).toEqual([
      200, 200, 200, 200, 200, 429,
    ]);
    expect((await request(newEmail())).status).toBe(200);
  });

  test('an account gets 20 wrong invite codes in 15 minutes', async () => {
    const redeem = (coach) => coach.send('POST', '/invites/redeem', { code: 'AAAAAAAA' });
    const guesser = await server.signUp();
    expect(statusesOf(await times(21, () => redeem(guesser)))).toEqual([
      ...Array(20).fill(404),
      429,
    ]);
    expect((await redeem(await server.signUp())).status).toBe(404);
  });
});

describe('strangers on the same private network, with no TRUST_PROXY', () => {
  const rates = { ...RATES, signInsFromNetwork: { max: 150, timeWindow: MINUTE_MS } };
  const plain = testServer({ rates, logLevel: 'silent' });

  async function post(remoteAddress, url, payload, headers = {}) {
    const answer = await plain.app.inject({ method: 'POST', url, payload, headers, remoteAddress });
    return { status: answer.statusCode, body: answer.json() };
  }
  async function ownersPhone(address) {
    const phone = { email: newEmail(), deviceKey: randomUUID(), password: PASSWORD };
    await post(address, '/auth/signup', { ...phone, displayName: 'Sam' });
    return phone;
  }

  test('gain no guesses by varying X-Forwarded-For or making up device keys', async () => {
    const { email } = await ownersPhone('192.168.1.2');
    const guesses = await times(12, (_, index) =>
      post(
        '192.168.1.3',
        '/auth/login',
        { email, password: 'a guess', deviceKey: randomUUID() },
        { 'x-forwarded-for': `198.51.100.${index}` },
      ),
    );
    expect(statusesOf(guesses)).toEqual([...Array(10).fill(401), 429, 429]);
  });

  test('never lock out a device that has signed in, even from its own address', async () => {
    const phone = await ownersPhone('10.0.0.0');
    const guess = { email: phone.email, password: 'a guess' };
    await times(100, (_, index) => post(`10.0.0.${index % 10}`, '/auth/login', guess));
    await times(150, () => post('10.0.0.0', '/auth/login', guess));

    const { deviceKey: othersKey } = await ownersPhone('10.0.1.1');
    expect((await post('10.0.1.1', '/auth/login', { ...phone, deviceKey: othersKey })).status).toBe(
      429,
    );
    expect((await post('10.0.0.0', '/auth/login', phone)).status).toBe(200);
  });

  test('can neither replace nor use up that device’s email code', async () => {
    const { email, deviceKey } = await ownersPhone('10.0.2.1');
    await times(6, () => post('10.0.2.1', '/auth/code/request', { email }));
    await post('10.0.2.1', '/auth/code/request', { email, deviceKey });
    const code = plain.codes.get(email);
    plain.wait(MINUTE_MS);
    const wrong = code === '000000' ? '111111' : '000000';
    await times(6, () => post('10.0.2.1', '/auth/code/verify', { email, code: wrong }));
    expect((await post('10.0.2.1', '/auth/code/verify', { email, code, deviceKey })).status).toBe(
      200,
    );
  });

  test('get only 10 guesses on a known device too', async () => {
    const phone = await ownersPhone('10.0.3.1');
    const guesses = await times(11, (_, index) =>
      post(`10.0.3.${index}`, '/auth/login', { ...phone, password: 'a guess' }),
    );
    expect(statusesOf(guesses)).toEqual([...Array(10).fill(401), 429]);
  });

  test('don’t lock out a device that became known as it signed out', async () => {
    const coach = await plain.signUp();
    const phone = { email: coach.email, password: PASSWORD, deviceKey: randomUUID() };
    await coach.post('/auth/logout', { deviceKey: phone.deviceKey });
    await times(10, () => post('10.0.4.1', '/auth/login', { email: coach.email, password: 'no' }));
    expect((await post('10.0.4.1', '/auth/login', phone)).status).toBe(200);
  });
});

describe('a flood', () => {
  const few = { max: 3, timeWindow: MINUTE_MS };
  const strict = testServer({
    rates: { requests: few, codesFromNetwork: few },
    logLevel: 'silent',
  });

  test('from one account leaves the others on its network alone', async () => {
    const [flooder, neighbour] = [await strict.signUp(), await strict.signUp()];
    await times(3, () => flooder.get('/teams'));
    expect(await flooder.send('GET', '/account')).toMatchObject(refusal(429, /Too many tries/));
    expect(await neighbour.get('/teams')).toEqual([]);
  });

  test('can’t hide behind a forwarded address that no trusted proxy set', async () => {
    const answers = await times(4, (_, index) =>
      strict.anonymous.send(
        'POST',
        '/auth/code/request',
        { email: newEmail() },
        { 'x-forwarded-for': `192.0.2.${index}` },
      ),
    );
    expect(statusesOf(answers)).toEqual([200, 200, 200, 429]);
  });
});
