import { error as logError } from 'firebase-functions/logger';
import type { TFunction } from 'i18next';
import { createTransport } from 'nodemailer';

import { AppError } from '../../../domain/errors/AppError';
import { renderMailHtml, renderMailText, type MailContent } from './renderMail';

export type Mail = MailContent & { readonly to: string; readonly subject: string };

export type Mailer = {
  /** Rejects with an AppError when the SMTP server is unreachable or refuses the mail. */
  send(mail: Mail): Promise<void>;
};

export type SmtpSettings = {
  readonly getSmtpUrl: () => string;
  readonly getMailSender: () => string;
};

/** Shorter than the app's request timeout, so that the app learns the cause. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(
  { getSmtpUrl, getMailSender }: SmtpSettings,
  t: TFunction,
): Mailer {
  return {
    async send(mail) {
      const transport = createTransport({
        url: getSmtpUrl(),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      try {
        // nodemailer encodes header values, and never splits an address object into a list.
        await transport.sendMail({
          from: { name: t('common.appName'), address: getMailSender() },
          to: { name: '', address: mail.to },
          subject: mail.subject,
          text: renderMailText(mail),
          html: renderMailHtml(mail, t),
        });
      } catch (error) {
        logError('SMTP delivery failed', error);
        throw new AppError('SMTP delivery failed', 'mail.errors.notSent');
      }
    },
  };
}
