import { runInThisContext } from 'node:vm';

/** Jest gives tests a copy of process.env, and only the original changes the zone of Date and Intl. */
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Moves the simulated phone to an IANA time zone. Pair it with `afterEach(resetTimeZone)`. */
export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}

export function resetTimeZone(): void {
  setTimeZone(initialTimeZone);
}
