/** Usage: npm run test:emulators -- [jest arguments] */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { runWithEmulators } from '../emulators/runWithEmulators';
import { runScript } from '../emulators/SetupError';

async function runJest(): Promise<void> {
  const jestArguments = [
    ...['--config', require.resolve('../testing/emulators/jest.config.js')],
    // One file at a time, because a test may switch the shared SMTP server off.
    '--runInBand',
    ...process.argv.slice(2),
  ];
  const jest = spawn(process.execPath, [require.resolve('jest/bin/jest'), ...jestArguments], {
    stdio: 'inherit',
  });
  process.once('exit', () => jest.kill());
  const [exitCode] = await once(jest, 'exit');
  process.exitCode = exitCode ?? 1;
}

runScript(() => runWithEmulators(runJest));
