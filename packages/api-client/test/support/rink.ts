import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EMPTY_SLOTS } from '@hlm/shared';
import { backUp, restore } from '../../../../apps/api/src/backup/backup';
import { clientOf, PASSWORD, signUp } from '../../../../apps/api/test/support/client';
import { startStandIn } from '../../../../apps/api/test/support/standIn';
import { newTeam } from '../../../../apps/api/test/support/team';
import { until } from './device';

const SLOTS = ['F1C', 'F2C', 'F3C', 'D1L', 'D2L', 'G1'];

/** A server that can be backed up and restored, on a clock that only the test moves. */
export async function openRink() {
  const folder = mkdtempSync(join(tmpdir(), 'rink-'));
  let [time, generation] = [Math.floor(Date.now() / 1000) * 1000, 0];
  const dataDir = () => join(folder, `data-${generation}`);
  const start = (port: number) =>
    startStandIn({ port, dataDir: dataDir(), now: () => new Date(time).toISOString() });
  let server = await start(0);
  const { url } = server;
  const accounts: { token: string; user }[] = [];

  async function restartOn(fill: (dir: string, replacedDir: string) => unknown) {
    await server.close();
    const replacedDir = dataDir();
    generation++;
    await fill(dataDir(), replacedDir);
    server = await start(Number(new URL(url).port));
    // Clients must first notice that their kept-alive connections are gone.
    await until(() =>
      clientOf(url)
        .get('/health')
        .catch(() => false),
    );
  }

  const accountOf = ({ token, id, email }) => {
    const account = { token, user: { id, email, displayName: 'Coach' } };
    accounts.push(account);
    return account;
  };
  const owner = await signUp(url);
  const coach = accountOf(owner as never);

  return {
    url,
    coach,
    api: () => clientOf(url, coach.token),
    switchboard: () => server.switchboard,
    now: () => time,
    wait: (seconds: number) => void (time += seconds * 1000),
    /** One player to a line, so that a line's time is a player's. */
    async addTeam(by = owner) {
      const team = await newTeam(by);
      const slots = { ...EMPTY_SLOTS };
      for (const [index, slot] of SLOTS.entries())
        slots[slot] = await team.addPlayer(index + 1, { position: slot === 'G1' ? 'G' : 'C' });
      const lineConfigId = await team.addLines(slots);
      return {
        ...team,
        slots,
        addGame: (fields = {}) => team.addGame({ lineConfigId, ...fields }),
        async addStaff(role?: string) {
          const member = await team.addStaff(role);
          return Object.assign(accountOf(member as never), { membershipId: member.membershipId });
        },
      };
    },
    /** Returns the function that restores it. Everyone then signs in again. */
    backUp() {
      const file = join(folder, `backup-${generation}.db`);
      backUp(dataDir(), file);
      return async () => {
        await restartOn((dir, replacedDir) => restore(file, dir, { dataDir: replacedDir }));
        for (const account of accounts) {
          const input = { email: account.user.email, password: PASSWORD };
          account.token = (await clientOf(url).post('/auth/login', input)).token;
        }
      };
    },
    startEmpty: () => restartOn(() => undefined),
    async close() {
      await server.close();
      rmSync(folder, { recursive: true });
    },
  };
}

export type Rink = Awaited<ReturnType<typeof openRink>>;
