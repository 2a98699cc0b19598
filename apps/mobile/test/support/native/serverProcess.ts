// The real server, in a process of its own, since the phone's presets replace parts of Node.
import { randomUUID } from 'node:crypto';
import { seedSampleTeam } from '../../../../api/src/demo/sampleTeam';
import { startStandIn } from '../../../../api/test/support/standIn';

let frozenAt: number | undefined;
const starting = startStandIn({ now: () => new Date(frozenAt ?? Date.now()).toISOString() });

const ANSWERS = {
  async seed() {
    frozenAt = undefined;
    const { url } = await starting;
    return { url, ...(await seedSampleTeam(url, { email: `${randomUUID()}@example.com` })) };
  },
  freezeAt: (at: number) => (frozenAt = at),
};

process.on('disconnect', () => process.exit());
process.on('message', async ([name, value]) => process.send!(await ANSWERS[name](value)));
