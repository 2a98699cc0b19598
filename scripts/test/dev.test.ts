import concurrently from 'concurrently';
import { readSettings } from '../../apps/api/src/settings';
import '../dev';

jest.mock('concurrently', () => jest.fn(() => ({ result: Promise.resolve() })));

test('the dev server uses no real data or mail, whatever the shell has set', () => {
  const [[[api]]] = concurrently.mock.calls;
  const shell = { DATA_DIR: 'data', DATABASE_URL: 'postgres://real', SMTP_URL: 'smtp://real' };
  expect(readSettings({ ...shell, ...api.env })).toMatchObject({
    dataDir: 'dev-data',
    databaseUrl: undefined,
    smtpUrl: undefined,
  });
});
