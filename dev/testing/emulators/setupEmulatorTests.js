/* global afterAll */
if (globalThis.nodeFetch) globalThis.fetch = globalThis.nodeFetch;

afterAll(() => {
  const { deleteApp, getApps } = require('firebase/app');
  return Promise.all(getApps().map(deleteApp));
});
