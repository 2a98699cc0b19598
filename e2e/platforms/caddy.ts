import { spawn } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { freePort } from './freePort';

/** Not `localhost`, which a browser counts as secure with no TLS at all. */
const HOST = 'rink.test';

/** The recipe's proxy, on loopback, with a certificate of its own in place of a public one. */
export async function startCaddy(folder: string, serverUrl: string) {
  const url = `https://${HOST}:${await freePort()}`;
  const config = join(folder, 'Caddyfile');
  writeFileSync(
    config,
    `{
      admin off
      skip_install_trust
      auto_https disable_redirects
    }
    ${url} {
      bind 127.0.0.1
      tls internal
      reverse_proxy ${new URL(serverUrl).host}
    }`,
  );
  const caddy = spawn('caddy', ['run', '--config', config], {
    env: { PATH: process.env.PATH, XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder },
  });
  const closed = once(caddy, 'close');
  let log = '';
  await new Promise((resolve, reject) => {
    caddy.stderr.on('data', (text) => (log += text).includes('certificate obtained') && resolve(0));
    closed.then(() => reject(new Error(`Caddy stopped: ${log}`)), reject);
  });
  const { publicKey } = new X509Certificate(
    readFileSync(join(folder, `caddy/certificates/local/${HOST}/${HOST}.crt`)),
  );
  const keyHash = createHash('sha256')
    .update(publicKey.export({ type: 'spki', format: 'der' }))
    .digest('base64');
  return {
    url,
    /** They make Chromium find this proxy, and trust its key and no other. */
    browserArgs: [
      '--no-proxy-server',
      `--host-resolver-rules=MAP ${HOST} 127.0.0.1`,
      `--ignore-certificate-errors-spki-list=${keyHash}`,
    ],
    async stop() {
      caddy.kill('SIGKILL');
      await closed;
    },
  };
}
