import concurrently from 'concurrently';

// The app looks for the API on port 4000 of the machine that serves its code, so a phone on the
// same network needs nothing set.
const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'tsx watch --clear-screen=false apps/api/src/main.ts',
      env: {
        HOST: process.env.HOST ?? '0.0.0.0',
        PORT: '4000',
        // This server is open to the network, so it keeps clear of real data and real mail.
        DATA_DIR: 'dev-data',
        DATABASE_URL: '',
        SMTP_URL: '',
      },
    },
    {
      name: 'app',
      command: 'expo start',
      cwd: 'apps/mobile',
      env: { EXPO_NO_TELEMETRY: '1' },
      // Expo keeps the terminal, for its QR code and its keys.
      raw: true,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
