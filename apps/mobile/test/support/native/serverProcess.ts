// The real server, in a process of its own, since the phone's presets replace parts of Node.
import { randomUUID } from 'node:crypto';
import { seedSampleTeam } from '../../../../api/src/demo/sampleTeam';
import { startStandIn } from '../../../../api/test/support/standIn';

const starting = startStandIn();

process.on('disconnect', () => process.exit());
process.on('message', async () => {
  const { url } = await starting;
  process.send!({ url, ...(await seedSampleTeam(url, { email: `${randomUUID()}@example.com` })) });
});
