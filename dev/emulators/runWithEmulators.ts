import { LOOPBACK_HOST, PROJECT_ID, type EmulatorPorts } from './emulatorSettings';
import { findFreePort } from './findFreePort';
import { SetupError } from './SetupError';
import { startEmulators, type EmulatorOptions } from './startEmulators';

function rejectOnExitSignal(): Promise<never> {
  return new Promise((_resolve, reject) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
      process.on(signal, () => reject(new SetupError(`Stopped by ${signal}.`)));
  });
}

async function findFreePorts(): Promise<EmulatorPorts> {
  return {
    auth: await findFreePort(),
    firestore: await findFreePort(),
    functions: await findFreePort(),
    inbox: await findFreePort(),
  };
}

/**
 * Runs `task` against the emulators, which by default are empty and on free loopback ports, and stops
 * them when it ends or the process is interrupted. process.env names their addresses, for Firebase's
 * own libraries and for dev/testing/emulators/.
 */
export async function runWithEmulators<Result>(
  task: () => Promise<Result>,
  options?: EmulatorOptions,
): Promise<Result> {
  const ports = options?.ports ?? (await findFreePorts());
  Object.assign(process.env, {
    EMULATOR_PORTS: JSON.stringify(ports),
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });
  const emulators = await startEmulators(
    options ?? { host: LOOPBACK_HOST, publicHost: LOOPBACK_HOST, ports },
  );
  try {
    return await Promise.race([emulators.ready.then(task), rejectOnExitSignal()]);
  } finally {
    await emulators.stop();
  }
}
