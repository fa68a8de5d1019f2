import { escape } from 'es-toolkit/string';

import { LOOPBACK_HOST, PROJECT_ID, type EmulatorPorts } from './emulatorSettings';
import type { InboxMessage } from './InboxMessage';

type PasswordReset = { readonly email: string; readonly oobLink: string };

/** The Auth emulator sends no mail. It lists the links that Firebase would send. */
async function fetchPasswordResets(ports: EmulatorPorts): Promise<PasswordReset[]> {
  const url = `http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const response = await fetch(url).catch(() => null);
  return response?.ok ? ((await response.json()) as { oobCodes: PasswordReset[] }).oobCodes : [];
}

function renderPasswordReset({ email, oobLink }: PasswordReset): string {
  const { origin, pathname, searchParams } = new URL(oobLink);
  searchParams.delete('newPassword');
  const hiddenInputs = [...searchParams].map(
    ([name, value]) => `<input type="hidden" name="${escape(name)}" value="${escape(value)}">`,
  );
  return `<h2>Reset your password</h2><p>To ${escape(email)}</p>
<form action="${escape(origin + pathname)}">${hiddenInputs.join('')}
<label>New password <input name="newPassword" required></label> <button>Save</button></form>`;
}

function renderMessage({ subject, recipients, html }: InboxMessage): string {
  const document = `<base target="_blank">${html}`;
  return `<h2>${escape(subject)}</h2><p>To ${escape(recipients.join(', '))}</p>
<iframe sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${escape(document)}"></iframe>`;
}

export async function renderInboxPage(
  messages: readonly InboxMessage[],
  ports: EmulatorPorts,
): Promise<string> {
  const sections = [
    ...messages.map(renderMessage),
    ...(await fetchPasswordResets(ports)).map(renderPasswordReset),
  ];
  return `<!doctype html><title>Rondobook inbox</title>
<meta name="viewport" content="width=device-width,initial-scale=1">
<style>body{max-width:600px;margin:24px auto;padding:0 16px;font-family:sans-serif}iframe{width:100%;height:520px;border:0}</style>
<h1>Inbox</h1>${sections.reverse().join('<hr>') || '<p>No mail yet. Reload after the app sends one.</p>'}`;
}
