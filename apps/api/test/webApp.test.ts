import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { refusal } from './support/team';
import { testServer } from './support/testServer';

const BUNDLE = `index-${'0a'.repeat(16)}.js`;
const FILES = { 'index.html': '<h1>App</h1>', 'sw.js': '// worker', [BUNDLE]: '// app' };

const webDir = mkdtempSync(join(tmpdir(), 'hockey-'));
for (const [name, content] of Object.entries(FILES)) {
  writeFileSync(join(webDir, name), content);
  writeFileSync(join(webDir, `${name}.br`), brotliCompressSync(content));
  writeFileSync(join(webDir, `${name}.gz`), gzipSync(content));
}
writeFileSync(join(webDir, '.fingerprint'), '');
afterAll(() => rmSync(webDir, { recursive: true }));

const server = testServer({ webDir });
const get = (path, headers) => server.anonymous.send('GET', path, undefined, headers);

test.each([
  ['/', 'index.html', 'no-cache'],
  ['/sw.js', 'sw.js', 'no-cache'],
  [`/${BUNDLE}`, BUNDLE, 'public, max-age=31536000, immutable'],
])('%s is served in the encoding asked for', async (path, file, caching) => {
  for (const encoding of ['br', 'gzip', 'identity']) {
    const { body, headers } = await get(path, { 'accept-encoding': encoding });
    expect(body).toBe(FILES[file]);
    expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(headers.get('cache-control')).toBe(caching);
    expect(headers.get('content-type')).toMatch(path === '/' ? /html/ : /javascript/);
  }
});

test.each(['/roster', '/teams/x/y', '/.fingerprint'])('%s is a plain 404', async (path) => {
  expect(await get(path)).toMatchObject(refusal(404, 'There is nothing at this address'));
});

test('the page may run over plain http, but only with its own scripts', async () => {
  const policy = (await get('/')).headers.get('content-security-policy');
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect(policy).toContain("script-src 'self';");
});

test('another origin may call the API with a token, and read its refusals', async () => {
  const origin = 'http://localhost:8081';
  const { headers } = await server.anonymous.send('OPTIONS', '/players/1', undefined, {
    origin,
    'access-control-request-method': 'PATCH',
    'access-control-request-headers': 'authorization,idempotency-key',
  });
  expect(headers.get('access-control-allow-methods')).toContain('PATCH');
  expect(headers.get('access-control-allow-headers')).toBe('authorization,idempotency-key');
  const refused = await get('/teams', { origin });
  expect(refused.headers.get('access-control-allow-origin')).toBe('*');
  expect(refused.headers.get('cache-control')).toBe('no-store');
});
