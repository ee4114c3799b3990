import { spawnSync } from 'node:child_process';

// Setting the variables here keeps `npm run dev` the same on Windows, macOS and Linux.
const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--web', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      // A browser gets dev/public/index.html, which loads the preview entry.
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);
process.exitCode = status ?? 1;
