import { millisecondsInMinute } from 'date-fns/constants';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { SIGN_IN_CODE_VALIDITY_MINUTES } from '../../../constants/account';
import type { Dependencies } from '../createDependencies';
import { hashText } from '../shared/hashText';

const MAX_ATTEMPT_COUNT = 5;

type SignInCode = {
  readonly salt: string;
  readonly codeHash: string;
  readonly expiresAt: number;
  readonly attemptCount: number;
};

export function getSignInCodeReference(
  firestore: Firestore,
  email: string,
): DocumentReference<SignInCode> {
  return firestore.doc(`signInCodes/${hashText(email)}`) as DocumentReference<SignInCode>;
}

/** Replaces any earlier code of `email`. */
export async function storeSignInCode(
  { firestore, clock }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const salt = randomUUID();
  await getSignInCodeReference(firestore, email).set({
    salt,
    codeHash: hashText(salt + code),
    expiresAt: clock.getTime() + SIGN_IN_CODE_VALIDITY_MINUTES * millisecondsInMinute,
    attemptCount: 0,
  });
}

/** Deletes the code and returns true when it is valid. A wrong code counts as an attempt. */
export function consumeSignInCode(
  { firestore, clock }: Dependencies,
  email: string,
  code: string,
): Promise<boolean> {
  const reference = getSignInCodeReference(firestore, email);
  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expiresAt <= clock.getTime() || stored.attemptCount >= MAX_ATTEMPT_COUNT)
      return false;
    const isValid = hashText(stored.salt + code) === stored.codeHash;
    if (isValid) transaction.delete(reference);
    else transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
    return isValid;
  });
}
