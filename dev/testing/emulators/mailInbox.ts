import { LOOPBACK_HOST } from '../../emulators/emulatorSettings';
import type { InboxMessage } from '../../emulators/InboxMessage';
import { readEmulatorPorts } from './readEmulatorPorts';

function fetchInbox(path: string, method = 'GET'): Promise<Response> {
  return fetch(`http://${LOOPBACK_HOST}:${readEmulatorPorts().inbox}${path}`, { method });
}

/** Returns the mail sent to `email`, oldest first. */
export async function readMail(email: string): Promise<InboxMessage[]> {
  const messages = (await (await fetchInbox('/messages')).json()) as InboxMessage[];
  return messages.filter(({ recipients }) => recipients.includes(email));
}

/** Runs `task` while the SMTP server refuses connections. */
export async function runWithoutSmtp<Result>(task: () => Promise<Result>): Promise<Result> {
  await fetchInbox('/smtp/off', 'POST');
  try {
    return await task();
  } finally {
    await fetchInbox('/smtp/on', 'POST');
  }
}
