import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_HOST, PROJECT_ID, type EmulatorPorts } from './emulatorSettings';

type ExportedUser = { readonly localId: string; readonly validSince?: string };

/**
 * The Auth emulator's import sets each user's validSince to the current time, which revokes every
 * session. This restores the values exported to dataDirectory.
 */
export async function restoreSessions(dataDirectory: string, ports: EmulatorPorts): Promise<void> {
  const exportPath = path.join(dataDirectory, 'auth_export/accounts.json');
  const { users } = JSON.parse(await readFile(exportPath, 'utf8')) as { users: ExportedUser[] };
  const url = `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;
  for (const { localId, validSince = '1' } of users) {
    const response = await fetch(url, {
      method: 'POST',
      // "owner" is the emulator's documented token for admin requests.
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId, validSince }),
    });
    if (!response.ok)
      throw new Error(`accounts:update returned ${response.status} for localId ${localId}`);
  }
}
