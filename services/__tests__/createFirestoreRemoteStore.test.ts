import { REQUEST_TIMEOUT_MS, sendRequest } from '../createFirestoreRemoteStore';

afterEach(() => jest.useRealTimers());

it('rejects a request that never settles', async () => {
  jest.useFakeTimers();
  const request = sendRequest(() => new Promise(() => {}));
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(request).rejects.toMatchObject({ failure: 'timeout' });
});

it.each([
  ['permission-denied', 'refused'],
  ['invalid-argument', 'refused'],
  ['unauthenticated', 'unauthenticated'],
  ['unknown', 'unavailable'],
  ['resource-exhausted', 'unavailable'],
])('reports the code %s as %s', async (code, failure) => {
  await expect(sendRequest(() => Promise.reject({ code }))).rejects.toMatchObject({ failure });
});
