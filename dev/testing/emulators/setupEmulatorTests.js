/* global afterAll */
const sendRequest = globalThis.nodeFetch ?? globalThis.fetch;

// Loading a test file blocks the event loop for longer than the emulators keep a connection alive,
// so a reused socket would already be closed.
globalThis.fetch = (url, options = {}) =>
  sendRequest(url, { ...options, headers: { ...options.headers, Connection: 'close' } });

afterAll(() => {
  const { deleteApp, getApps } = require('firebase/app');
  return Promise.all(getApps().map(deleteApp));
});
