import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createCallableFunctions } from '../createCallableFunctions';
import { createFirebaseAuth } from '../createFirebaseAuth';

const LONG_TIMEOUT_MS = 60_000;

let server, app;
afterEach(async () => {
  server.close().closeAllConnections();
  await deleteApp(app);
});

async function startClients(handleRequest, timeoutMs) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  app = initializeApp({ projectId: 'demo-rondobook', apiKey: 'key' });
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, `http://127.0.0.1:${port}`, { disableWarnings: true });
  connectFunctionsEmulator(getFunctions(app), '127.0.0.1', port);
  return {
    signIn: () =>
      createFirebaseAuth(auth, timeoutMs).signIn({
        email: 'a@rondobook.test',
        password: 'touchline',
      }),
    callFunction: () =>
      createCallableFunctions(getFunctions(app), timeoutMs).call('listMemberships', {}),
  };
}

describe.each(['signIn', 'callFunction'])('%s', (method) => {
  it('reports a timeout when the server does not answer', async () => {
    const clients = await startClients(() => {}, 50);

    await expect(clients[method]()).rejects.toMatchObject({ messageKey: 'common.errors.timeout' });
  });

  it('reports no connection when the socket closes', async () => {
    const clients = await startClients((request) => request.socket.destroy(), LONG_TIMEOUT_MS);

    await expect(clients[method]()).rejects.toMatchObject({ messageKey: 'common.errors.offline' });
  });

  it('reports a server fault as unexpected', async () => {
    const body = JSON.stringify({ error: { status: 'INTERNAL', message: 'INTERNAL' } });
    const clients = await startClients(
      (_request, response) => response.writeHead(500).end(body),
      LONG_TIMEOUT_MS,
    );

    await expect(clients[method]()).rejects.toMatchObject({
      messageKey: 'common.errors.unexpected',
    });
  });
});
