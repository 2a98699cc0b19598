import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { newSite, ROOT } from '../support/serverProcess';

const DEPLOY = join(ROOT, 'deploy');

const valuesIn = (unit: string, name: string) =>
  [...readFileSync(join(DEPLOY, unit), 'utf8').matchAll(new RegExp(`^${name}=(.*)`, 'gm'))].map(
    ([, value]) => value!,
  );

(process.platform === 'linux' ? describe : describe.skip)('the systemd units', () => {
  test('are accepted by systemd, with no warning', () => {
    const units = readdirSync(DEPLOY).map((name) => join(DEPLOY, name));
    const verdict = spawnSync('systemd-analyze', ['verify', ...units], { encoding: 'utf8' });
    expect(verdict).toMatchObject({ status: 0, stderr: expect.not.stringContaining('hockey') });
  });

  test('start at boot, as a user of their own', () => {
    expect(valuesIn('hockey.service', 'WantedBy')).toEqual(['multi-user.target']);
    expect(valuesIn('hockey-backup.timer', 'WantedBy')).toEqual(['timers.target']);
    for (const unit of ['hockey.service', 'hockey-backup.service'])
      expect(valuesIn(unit, 'User')).toEqual(['hockey']);
  });

  test('back up a running server, and expire old backups', async () => {
    const site = await newSite('sqlite');
    try {
      await site.start();
      const [bin, backups] = [join(site.folder, 'bin'), join(site.folder, 'backups')];
      for (const folder of [bin, backups]) mkdirSync(folder);
      const installed = `#!/bin/sh\nexec node '${join(ROOT, 'dist/api/src/main.js')}' "$@"`;
      writeFileSync(join(bin, 'hockey-lineup-manager'), installed, { mode: 0o700 });
      writeFileSync(join(backups, 'hockey-old.db'), '');
      utimesSync(join(backups, 'hockey-old.db'), 0, 0);

      const env = { ...site.env, PATH: `${bin}:${dirname(process.execPath)}:/usr/bin:/bin` };
      for (const command of valuesIn('hockey-backup.service', 'ExecStart'))
        execFileSync('sh', ['-c', command.replace(/([%$])\1/g, '$1')], { cwd: site.folder, env });
      expect(readdirSync(backups)).toEqual([expect.stringMatching(/^hockey-[\d-]{17}\.db$/)]);
    } finally {
      await site.clear();
    }
  });
});
