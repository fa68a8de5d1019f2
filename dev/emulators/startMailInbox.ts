import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, type EmulatorPorts } from './emulatorSettings';
import type { InboxMessage } from './InboxMessage';
import { renderInboxPage } from './renderInboxPage';

export type MailInbox = { readonly smtpUrl: string; stop(): void };

/**
 * Receives mail by SMTP and serves it on ports.inbox. GET / is a page, GET /messages is JSON, and
 * POST /smtp/off and /smtp/on make the SMTP server refuse and accept connections.
 */
export async function startMailInbox(host: string, ports: EmulatorPorts): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  let isAccepting = true;

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(isAccepting ? null : new Error('SMTP is off')),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        messages.push({ recipients, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  const httpServer = createServer(async ({ method, url = '' }, response) => {
    if (method === 'POST' && url.startsWith('/smtp/')) {
      isAccepting = url === '/smtp/on';
      response.end();
    } else if (url === '/messages') {
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(messages));
    } else {
      response
        .setHeader('Content-Type', 'text/html; charset=utf-8')
        .end(await renderInboxPage(messages, ports));
    }
  });

  const smtpSocket = smtpServer.listen(0, LOOPBACK_HOST);
  await Promise.all([
    once(smtpSocket, 'listening'),
    once(httpServer.listen(ports.inbox, host), 'listening'),
  ]);
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(smtpSocket.address() as AddressInfo).port}`,
    stop() {
      smtpServer.close();
      httpServer.close().closeAllConnections();
    },
  };
}
