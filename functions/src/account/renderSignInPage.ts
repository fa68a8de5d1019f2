import type { TFunction } from 'i18next';

import { APP_URL_PREFIX, SIGN_IN_PATH } from '../../../constants/account';
import { formatSignInCode } from '../../../domain/accounts/formatCodes';
import { accountContracts } from '../../../schemas/functions/account';
import { renderMailHtml } from '../mail/renderMail';

/** The page only passes the code on to the app, so a mail scanner that opens it spends nothing. */
export function renderSignInPage(query: unknown, t: TFunction): string {
  const link = accountContracts.redeemSignInCode.input.safeParse(query).data;
  if (!link) {
    return renderMailHtml(
      {
        heading: t('mail.signInPage.incompleteHeading'),
        paragraphs: [t('mail.signInPage.incompleteInstructions')],
      },
      t,
    );
  }
  return renderMailHtml(
    {
      heading: t('mail.signIn.heading'),
      paragraphs: [t('mail.signInPage.instructions')],
      code: formatSignInCode(link.code),
      action: {
        label: t('mail.signInPage.action'),
        url: `${APP_URL_PREFIX}${SIGN_IN_PATH}?${new URLSearchParams(link)}`,
      },
    },
    t,
  );
}
