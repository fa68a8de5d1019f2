import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createDependencies } from './createDependencies';
import { createFunctions } from './createFunctions';
import { createStoreVerifiers, STORE_SECRETS } from './subscription/createStoreVerifiers';

const smtpUrl = defineSecret('SMTP_URL');
const mailSender = defineString('MAIL_SENDER', { description: 'From address of all mail' });
const functionsUrl = defineString('FUNCTIONS_URL', {
  description: 'Base URL of links, such as https://us-central1-<project id>.cloudfunctions.net',
});
const companionAppUrl = defineString('COMPANION_APP_URL', {
  description: 'Link to the companion player app, which player invites contain',
});

setGlobalOptions({ maxInstances: 10, secrets: [smtpUrl, ...STORE_SECRETS] });

export = createFunctions(
  createDependencies({
    getSmtpUrl: () => smtpUrl.value(),
    getMailSender: () => mailSender.value(),
    getFunctionsUrl: () => functionsUrl.value(),
    getCompanionAppUrl: () => companionAppUrl.value(),
    storeVerifiers: createStoreVerifiers(),
  }),
);
