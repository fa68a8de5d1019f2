import getPort from 'get-port';

import { LOOPBACK_HOST, PROJECT_ID } from './emulatorSettings';
import { SetupError } from './SetupError';
import { startEmulators, waitForExitSignal } from './startEmulators';

/**
 * Runs `task` against empty emulators on free loopback ports. process.env names their addresses, for
 * Firebase's own libraries and for dev/testing/emulators/.
 */
export async function runWithEmulators<Result>(task: () => Promise<Result>): Promise<Result> {
  const host = LOOPBACK_HOST;
  const ports = {
    auth: await getPort({ host }),
    firestore: await getPort({ host }),
    functions: await getPort({ host }),
    inbox: await getPort({ host }),
  };
  Object.assign(process.env, {
    EMULATOR_PORTS: JSON.stringify(ports),
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  });
  const exitSignal = waitForExitSignal();
  const emulators = await startEmulators({ host, publicHost: host, ports });
  try {
    return await Promise.race([
      emulators.ready.then(task),
      exitSignal.then(() => Promise.reject(new SetupError('Interrupted.'))),
    ]);
  } finally {
    await emulators.stop();
  }
}
