import { exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createAppStoreVerifier } from '../createAppStoreVerifier';
import { createPlayStoreVerifier } from '../createPlayStoreVerifier';

const FUTURE = Date.now() + 86_400_000;
const PAST = Date.now() - 86_400_000;
const ACCOUNT_TOKEN = '7e3fb20b-4cdb-47cc-936d-99d65f608138';

let server, origin, keys, replies, requests;

beforeAll(async () => {
  keys = await generateKeyPair('ES256', { extractable: true });
  server = createServer((request, response) => {
    requests.push(request);
    const { status = 200, body = {} } = replies[request.url.split('/')[1]];
    response
      .writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' })
      .end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => void server.close());
beforeEach(() => {
  requests = [];
});

describe('App Store verifier', () => {
  const NOT_FOUND = {
    status: 404,
    body: { errorCode: 4040010, errorMessage: 'Transaction id not found.' },
  };
  const signPayload = (payload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(keys.privateKey);

  async function createReply({
    status = 1,
    expiresDate = FUTURE,
    bundleId = 'app.rondobook',
    productId = 'rondobook_pro_yearly',
    renewal = {},
  } = {}) {
    const transaction = {
      status,
      originalTransactionId: '1000',
      signedTransactionInfo: await signPayload({
        transactionId: '1002',
        bundleId,
        productId,
        expiresDate,
        appAccountToken: ACCOUNT_TOKEN,
      }),
      signedRenewalInfo: await signPayload({ autoRenewStatus: 1, ...renewal }),
    };
    return {
      body: {
        environment: 'Production',
        bundleId,
        data: [{ subscriptionGroupIdentifier: '21', lastTransactions: [transaction] }],
      },
    };
  }

  async function verifyTransaction(production, sandbox = NOT_FOUND) {
    replies = { production, sandbox };
    const settings = {
      productionUrl: `${origin}/production`,
      sandboxUrl: `${origin}/sandbox`,
      issuerId: 'issuer',
      keyId: 'KEY1',
      privateKey: await exportPKCS8(keys.privateKey),
    };
    return createAppStoreVerifier(settings)('1002');
  }

  it('reports an active subscription by its original transaction id', async () => {
    expect(await verifyTransaction(await createReply())).toEqual({
      subscriptionId: '1000',
      accountToken: ACCOUNT_TOKEN,
      isActive: true,
      expiresAt: FUTURE,
    });
  });

  it('authenticates with the documented JWT', async () => {
    await verifyTransaction(await createReply());

    const { payload, protectedHeader } = await jwtVerify(
      requests[0].headers.authorization.slice('Bearer '.length),
      keys.publicKey,
    );
    expect({ ...protectedHeader, ...payload }).toMatchObject({
      kid: 'KEY1',
      iss: 'issuer',
      aud: 'appstoreconnect-v1',
      bid: 'app.rondobook',
    });
  });

  it('grants access until the end of a grace period', async () => {
    const reply = await createReply({
      status: 4,
      expiresDate: PAST,
      renewal: { gracePeriodExpiresDate: FUTURE },
    });

    expect(await verifyTransaction(reply)).toMatchObject({ isActive: true, expiresAt: FUTURE });
  });

  it.each([
    ['expired', 2, PAST],
    ['billing retry', 3, PAST],
    ['refunded', 5, FUTURE],
  ])('grants no access for status %s', async (_name, status, expiresDate) => {
    expect(await verifyTransaction(await createReply({ status, expiresDate }))).toMatchObject({
      isActive: false,
    });
  });

  it.each([{ bundleId: 'com.other.app' }, { productId: 'other_product' }])(
    'returns null for %j',
    async (overrides) => {
      expect(await verifyTransaction(await createReply(overrides))).toBeNull();
    },
  );

  it.each([404, 401])('asks the sandbox when production answers %i', async (status) => {
    expect(await verifyTransaction({ status }, await createReply())).toMatchObject({
      isActive: true,
    });
  });

  it('returns null when neither environment knows the transaction', async () => {
    expect(await verifyTransaction(NOT_FOUND)).toBeNull();
  });

  it.each([500, 429, 401])(
    'rejects when production answers %i and the sandbox has no purchase',
    async (status) => {
      await expect(verifyTransaction({ status })).rejects.toThrow('App Store Server API answered');
    },
  );
});

describe('Play Store verifier', () => {
  function createReply(state, expiresAt, productId = 'rondobook_pro_monthly') {
    return {
      body: {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: ACCOUNT_TOKEN },
        lineItems: [{ productId, expiryTime: expiresAt && new Date(expiresAt).toISOString() }],
      },
    };
  }

  function verifyToken(reply) {
    replies = { androidpublisher: reply };
    return createPlayStoreVerifier({ baseUrl: origin, getAccessToken: async () => 'access-token' })(
      'purchase.token',
    );
  }

  it('requests the token under this package name', async () => {
    await verifyToken(createReply('ACTIVE', FUTURE));

    expect(requests[0]).toMatchObject({
      url: '/androidpublisher/v3/applications/app.rondobook/purchases/subscriptionsv2/tokens/purchase.token',
      headers: { authorization: 'Bearer access-token' },
    });
  });

  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'grants access in state %s until expiryTime',
    async (state) => {
      expect(await verifyToken(createReply(state, FUTURE))).toEqual({
        subscriptionId: 'purchase.token',
        accountToken: ACCOUNT_TOKEN,
        isActive: true,
        expiresAt: FUTURE,
      });
    },
  );

  it.each([
    ['expired or refunded', 'EXPIRED', PAST],
    ['cancelled and past its expiryTime', 'CANCELED', PAST],
    ['on hold', 'ON_HOLD', FUTURE],
    ['pending', 'PENDING', undefined],
  ])('grants no access when %s', async (_name, state, expiresAt) => {
    expect(await verifyToken(createReply(state, expiresAt))).toMatchObject({ isActive: false });
  });

  it('returns null for another product', async () => {
    expect(await verifyToken(createReply('ACTIVE', FUTURE, 'other_product'))).toBeNull();
  });

  it("returns null for another app's token", async () => {
    expect(
      await verifyToken({
        status: 400,
        body: {
          error: { code: 400, message: 'The purchase token does not match the package name.' },
        },
      }),
    ).toBeNull();
  });

  it('rejects when the store is down', async () => {
    await expect(verifyToken({ status: 503 })).rejects.toThrow('status 503');
  });
});
