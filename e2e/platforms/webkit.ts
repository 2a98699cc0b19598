import { expect } from '@playwright/test';
import { execSync, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { DOUBLE_TAP_MS } from '../../apps/mobile/platform/doubleTaps';
import { freePort } from './freePort';

/** Safari's engine, as Debian builds it, driven over WebDriver with a mouse. */
export async function openWebKit() {
  const port = await freePort();
  const driver = spawn(
    'xvfb-run',
    ['-a', 'dbus-run-session', 'WebKitWebDriver', '--host=127.0.0.1', `--port=${port}`],
    {
      detached: true,
      stdio: 'ignore',
      env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
    },
  );
  const close = () => void process.kill(-driver.pid!);
  let base = `http://127.0.0.1:${port}`;
  async function send(path: string, body?: object) {
    const response = await fetch(
      base + path,
      body && { method: 'POST', body: JSON.stringify(body) },
    );
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  const retry = (act: () => Promise<unknown>) => expect(act).toPass({ timeout: 20_000 });

  try {
    await retry(() => send('/status'));
    const binary = execSync('ls /usr/lib/*/webkit2gtk-4.1/MiniBrowser', {
      encoding: 'utf8',
    }).trim();
    const alwaysMatch = { 'webkitgtk:browserOptions': { binary, args: ['--automation'] } };
    base += `/session/${(await send('/session', { capabilities: { alwaysMatch } })).sessionId}`;
    await send('/window/rect', { width: 450, height: 900 });
  } catch (error) {
    close();
    throw error;
  }

  const run = (script: string, ...args: unknown[]) => send('/execute/sync', { script, args });
  /** The last shown control whose name starts so, which is a sheet's if one is open. */
  async function find(name: string) {
    const element = await run(
      `return [...document.querySelectorAll('button, input')].findLast((control) => control.offsetParent &&
        (control.ariaLabel ?? control.innerText).replace(/^\\W+/, '').startsWith(arguments[0]))`,
      name,
    );
    if (!element) throw new Error(`No control is named ${name}`);
    return `/element/${Object.values(element)[0]}`;
  }
  return {
    close,
    run,
    open: (url: string) => send('/url', { url }),
    reload: () => send('/refresh', {}),
    screenshot: async () => Buffer.from(await send('/screenshot'), 'base64'),
    expectControl: (name: string) => retry(() => find(name)),
    type: (name: string, text: string) =>
      retry(async () => send(`${await find(name)}/value`, { text })),
    async click(name: string) {
      await retry(async () => send(`${await find(name)}/click`, {}));
      await sleep(DOUBLE_TAP_MS);
    },
  };
}
