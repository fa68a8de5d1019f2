/**
 * Usage: npm run dev -- [--localhost] [--reset]
 * --localhost listens on loopback only, which a phone cannot reach. --reset discards the
 * emulators' data, and each device's copy at its next launch.
 */
import getPort from 'get-port';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEVELOPMENT_PORTS, LOOPBACK_HOST } from '../emulators/emulatorSettings';
import { restoreSessions } from '../emulators/restoreSessions';
import { runWithEmulators } from '../emulators/runWithEmulators';
import { runScript, SetupError } from '../emulators/SetupError';
import { SAMPLE_MEMBERS } from '../seed/sampleAccounts';
import { SAMPLE_PASSWORD } from '../standIns/createFakeAuth';
import { loadDatasetId } from './loadDatasetId';
import { seedEmulators } from './seedEmulators';

const EXPO_PORT = 8081;
const PROJECT_DIRECTORY = path.join(__dirname, '..');
const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.emulator-data');

async function assertPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries({ ...DEVELOPMENT_PORTS, expo: EXPO_PORT })) {
    if ((await getPort({ port })) !== port)
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the program that listens on it, then run npm run dev again.`,
      );
  }
}

function findLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ??
    LOOPBACK_HOST
  );
}

function printInstructions(isLocalOnly: boolean): void {
  console.log(`
Phone     ${isLocalOnly ? 'not reachable with --localhost' : 'scan the QR code below with Expo Go, on the same Wi-Fi'}
Preview   http://localhost:${EXPO_PORT}
Inbox     http://localhost:${DEVELOPMENT_PORTS.inbox}
Logins    ${Object.values(SAMPLE_MEMBERS)
    .map(({ email }) => email)
    .join(', ')}
Password  ${SAMPLE_PASSWORD}
The tab at the app's right edge opens the dev panel. Ctrl-C saves the data and stops everything.
`);
}

function startExpo(isLocalOnly: boolean, datasetId: string): ChildProcess {
  const expoArguments = [
    'start',
    PROJECT_DIRECTORY,
    '--go',
    '--port',
    String(EXPO_PORT),
    '--host',
    isLocalOnly ? 'localhost' : 'lan',
  ];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    // Offline mode needs no Expo account.
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_DATASET_ID: datasetId,
    },
  });
}

async function startDevelopment(): Promise<void> {
  const { localhost: isLocalOnly = false, reset } = parseArgs({
    options: { localhost: { type: 'boolean' }, reset: { type: 'boolean' } },
  }).values;
  await assertPortsAreFree();
  const removeData = (): Promise<void> => rm(DATA_DIRECTORY, { recursive: true, force: true });
  if (reset) await removeData();
  let isSeeded = existsSync(path.join(DATA_DIRECTORY, 'firebase-export-metadata.json'));

  const runApp = async (): Promise<void> => {
    if (isSeeded) {
      await restoreSessions(DATA_DIRECTORY, DEVELOPMENT_PORTS);
    } else {
      console.log('Creating the sample club…');
      await seedEmulators();
      isSeeded = true;
    }
    printInstructions(isLocalOnly);
    const expo = startExpo(isLocalOnly, await loadDatasetId());
    process.once('exit', () => expo.kill());
    await once(expo, 'exit');
  };

  console.log('Starting the Firebase emulators…');
  try {
    await runWithEmulators(runApp, {
      ports: DEVELOPMENT_PORTS,
      host: isLocalOnly ? LOOPBACK_HOST : '0.0.0.0',
      publicHost: isLocalOnly ? LOOPBACK_HOST : findLanHost(),
      dataDirectory: DATA_DIRECTORY,
    });
  } finally {
    // A partly seeded export would pass for a complete one at the next start.
    if (!isSeeded) await removeData();
  }
}

runScript(startDevelopment);
