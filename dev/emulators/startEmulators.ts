import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import which from 'which';

import developmentConfig from '../../firebase.dev.json';
import { getFunctionsUrl, LOOPBACK_HOST, PROJECT_ID, type EmulatorPorts } from './emulatorSettings';
import { findFreePort } from './findFreePort';
import { SetupError } from './SetupError';
import { startMailInbox } from './startMailInbox';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const EMULATOR_LOG_PATH = path.join(ROOT_DIRECTORY, 'dev/.cache/emulators.log');

const PREREQUISITES = {
  firebase:
    'The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools@14',
  java: 'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
};

export type EmulatorOptions = {
  readonly ports: EmulatorPorts;
  /** The address to listen on. */
  readonly host: string;
  /** The host in mailed and shared links. */
  readonly publicHost: string;
  /** Data is imported from here, and exported here on stop. */
  readonly dataDirectory?: string;
};

type Emulators = {
  /** Resolves when the emulators accept requests. */
  readonly ready: Promise<void>;
  /** Resolves when every port is free. */
  stop(): Promise<void>;
};

/** Writes firebase.dev.json with this run's addresses, so that several runs can share a machine. */
async function writeRunConfig(
  runDirectory: string,
  { host, ports }: EmulatorOptions,
): Promise<void> {
  const { firestore, functions, emulators } = developmentConfig;
  const getInternalAddress = async (): Promise<{ host: string; port: number }> => ({
    host: LOOPBACK_HOST,
    port: await findFreePort(),
  });
  const config = {
    firestore: { rules: path.join(ROOT_DIRECTORY, firestore.rules) },
    functions: {
      ...functions,
      source: path.relative(runDirectory, path.join(ROOT_DIRECTORY, functions.source)),
    },
    emulators: {
      ...emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: (await getInternalAddress()).port },
      functions: { host, port: ports.functions },
      hub: await getInternalAddress(),
      logging: await getInternalAddress(),
      eventarc: await getInternalAddress(),
      tasks: await getInternalAddress(),
    },
  };
  await writeFile(path.join(runDirectory, 'firebase.json'), JSON.stringify(config));
}

function waitUntilReady(output: Readable): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectWithLog = (): void =>
      reject(new SetupError(`The emulators did not start. See ${EMULATOR_LOG_PATH}`));
    createInterface(output)
      .on('line', (line) => {
        if (line.includes('Failed to load function definition')) rejectWithLog();
        if (line.includes('All emulators ready')) resolve();
      })
      .on('close', rejectWithLog);
  });
}

/** Builds the dev entry of the functions, and starts the mail inbox and the Firebase emulators. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { host, publicHost, ports, dataDirectory } = options;
  for (const [command, message] of Object.entries(PREREQUISITES)) {
    if (!which.sync(command, { nothrow: true })) throw new SetupError(message);
  }
  execFileSync(
    process.execPath,
    ['functions/build.js', 'dev/functions/index.ts', 'dev/functions/lib/index.js'],
    { cwd: ROOT_DIRECTORY },
  );
  await mkdir(path.dirname(EMULATOR_LOG_PATH), { recursive: true });
  const runDirectory = await mkdtemp(path.join(tmpdir(), 'rondobook-'));
  await writeRunConfig(runDirectory, options);
  const inbox = await startMailInbox(host, ports);

  const dataArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const cliArguments = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
  ];
  const cli = spawn('firebase', [...cliArguments, ...dataArguments], {
    cwd: runDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    // A second SIGINT would abort the export, so the terminal's must not reach the CLI.
    detached: true,
    env: {
      ...process.env,
      TMPDIR: runDirectory,
      SMTP_URL: inbox.smtpUrl,
      FUNCTIONS_URL: getFunctionsUrl(publicHost, ports),
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_fetch_retries: '0',
    },
  });
  const exit = once(cli, 'exit');
  const log = createWriteStream(EMULATOR_LOG_PATH);
  for (const output of [cli.stdout, cli.stderr]) output.pipe(log, { end: false });

  return {
    ready: waitUntilReady(cli.stdout),
    async stop() {
      cli.kill('SIGINT');
      await exit;
      inbox.stop();
      await rm(runDirectory, { recursive: true, force: true });
    },
  };
}
