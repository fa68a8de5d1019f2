import type { Auth } from 'firebase-admin/auth';
import type { CallableRequest } from 'firebase-functions/https';
import { randomUUID } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_VALIDITY_MINUTES } from '../../../constants/account';
import { formatSignInCode } from '../../../domain/accounts/formatCodes';
import { AppError } from '../../../domain/errors/AppError';
import { sendLimitedMail } from '../mail/sendLimitedMail';
import type { Handler } from '../shared/defineCallable';
import { generateCode } from '../shared/generateCode';
import { ignoreMissingUser } from '../shared/ignoreMissingUser';
import { consumeSignInCode, storeSignInCode } from './signInCodes';

/** Google's front end appends the client's address. Earlier entries come from the client. */
function getClientAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get('X-Forwarded-For')?.split(',').at(-1)?.trim() ?? 'unknown';
}

/** Never looks the account up, so neither the reply nor its timing reveals whether one exists. */
export const requestSignInCode: Handler<'requestSignInCode', CallableRequest> = async (
  dependencies,
  { email },
  request,
) => {
  const { t, getFunctionUrl } = dependencies;
  const code = generateCode('0123456789', SIGN_IN_CODE_LENGTH);
  const url = `${getFunctionUrl('openSignInLink')}?${new URLSearchParams({ email, code })}`;
  await sendLimitedMail(
    dependencies,
    { purpose: 'requestSignInCode', senderId: getClientAddress(request) },
    {
      to: email,
      subject: t('mail.signIn.subject'),
      heading: t('mail.signIn.heading'),
      paragraphs: [t('mail.signIn.instructions')],
      code: formatSignInCode(code),
      action: { label: t('mail.signIn.action'), url },
      footnote: t('mail.signIn.footnote', { minuteCount: SIGN_IN_CODE_VALIDITY_MINUTES }),
    },
  );
  // Stored after the send, so that a refused or failed request leaves the earlier code valid.
  await storeSignInCode(dependencies, email, code);
  return {};
};

/** Returns the account of a proven address, and locks out whoever registered it without proof. */
async function claimAccount(
  auth: Auth,
  email: string,
): Promise<{ userId: string; wasPasswordRemoved: boolean }> {
  const user =
    (await auth.getUserByEmail(email).catch(ignoreMissingUser)) ??
    (await auth.createUser({ email, emailVerified: true }));
  if (!user.emailVerified) {
    await auth.revokeRefreshTokens(user.uid);
    // Unlinking the password provider would also drop the address, so the password is overwritten.
    await auth.updateUser(user.uid, { emailVerified: true, password: `Aa!${randomUUID()}` });
  }
  return { userId: user.uid, wasPasswordRemoved: !user.emailVerified };
}

export const redeemSignInCode: Handler<'redeemSignInCode', CallableRequest> = async (
  dependencies,
  { email, code },
) => {
  if (!(await consumeSignInCode(dependencies, email, code)))
    throw new AppError('code is wrong, used or expired', 'auth.errors.invalidCode');
  const { auth } = dependencies;
  const { userId, wasPasswordRemoved } = await claimAccount(auth, email);
  return { customToken: await auth.createCustomToken(userId), wasPasswordRemoved };
};
