import { randomInt } from 'es-toolkit/math';
import getPort, { portNumbers } from 'get-port';

import { LOOPBACK_HOST } from './emulatorSettings';

/** Below the system's ephemeral range, from which another socket could take the port before its use. */
const MIN_PORT = 20_000;
const MAX_PORT = 30_000;
const CANDIDATE_COUNT = 500;

/** Starts at a random port, so that simultaneous runs pick different ones. */
export function findFreePort(): Promise<number> {
  const firstPort = randomInt(MIN_PORT, MAX_PORT - CANDIDATE_COUNT);
  return getPort({
    host: LOOPBACK_HOST,
    port: portNumbers(firstPort, firstPort + CANDIDATE_COUNT),
  });
}
