import { createDependencies } from '../../functions/src/createDependencies';
import { createFunctions } from '../../functions/src/createFunctions';
import { createFakeStoreVerifiers } from './createFakeStoreVerifiers';

// startEmulators sets these variables for the emulator's worker processes.
export = createFunctions(
  createDependencies({
    getSmtpUrl: () => process.env.SMTP_URL ?? '',
    getMailSender: () => 'no-reply@rondobook.test',
    getFunctionsUrl: () => process.env.FUNCTIONS_URL ?? '',
    getCompanionAppUrl: () => 'https://players.rondobook.test/',
    storeVerifiers: createFakeStoreVerifiers(),
  }),
);
