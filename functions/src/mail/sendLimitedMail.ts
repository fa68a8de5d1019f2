import { millisecondsInHour } from 'date-fns/constants';

import type { Dependencies } from '../createDependencies';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import type { Mail } from './createSmtpMailer';

const MAX_HOURLY_COUNT_PER_SENDER = 100;
const MAX_HOURLY_COUNT_PER_RECIPIENT = 5;

type MailOrigin = {
  /** Each purpose has its own limits, so that invites cannot use up a recipient's sign-in mail. */
  readonly purpose: string;
  /** A user id, or the IP address of a signed-out caller. */
  readonly senderId: string;
};

/** Sends `mail` within the per-sender and per-recipient limits. A failed delivery is not counted. */
export async function sendLimitedMail(
  dependencies: Dependencies,
  { purpose, senderId }: MailOrigin,
  mail: Mail,
): Promise<void> {
  const refundRateLimit = await consumeRateLimit(
    dependencies,
    {
      key: `${purpose}/from/${senderId}`,
      maxCount: MAX_HOURLY_COUNT_PER_SENDER,
      windowMs: millisecondsInHour,
    },
    {
      key: `${purpose}/to/${mail.to.toLowerCase()}`,
      maxCount: MAX_HOURLY_COUNT_PER_RECIPIENT,
      windowMs: millisecondsInHour,
    },
  );
  try {
    await dependencies.mailer.send(mail);
  } catch (error) {
    await refundRateLimit();
    throw error;
  }
}
