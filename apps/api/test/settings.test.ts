import { isShared, readSettings } from '../src/settings';

test('with nothing set, the server keeps to this machine', () => {
  expect(readSettings({ DATABASE_URL: '', SMTP_URL: ' ', PORT: '' })).toMatchObject({
    port: 4000,
    host: '127.0.0.1',
    dataDir: 'data',
    databaseUrl: undefined,
    smtpUrl: undefined,
    trustProxy: false,
  });
});

test.each([
  ['true', 'loopback,linklocal,uniquelocal'],
  ['FALSE', false],
  ['192.0.2.0/24', '192.0.2.0/24'],
])('TRUST_PROXY=%s trusts %s', (TRUST_PROXY, trusted) => {
  expect(readSettings({ TRUST_PROXY }).trustProxy).toBe(trusted);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:secret@localhost/hockey'],
  ['SMTP_URL', 'user:secret@localhost'],
])('a bad %s is named, and its value is not printed', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must`));
  expect(() => readSettings({ [name]: value })).not.toThrow(/secret/);
});

test.each([
  [{}, false],
  [{ HOST: '::1' }, false],
  [{ HOST: '0.0.0.0' }, true],
  [{ HOST: '192.168.1.2' }, true],
  [{ TRUST_PROXY: '127.0.0.1' }, true],
])('with %j, whether others can reach the server is %s', (env, shared) => {
  expect(isShared(readSettings(env))).toBe(shared);
});
