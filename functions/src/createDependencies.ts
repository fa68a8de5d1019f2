import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import type { TFunction } from 'i18next';

import { createI18n } from '../../locales/createI18n';
import { systemClock, type Clock } from '../../services/clock';
import { createSmtpMailer, type Mailer, type SmtpSettings } from './mail/createSmtpMailer';
import type { StoreVerifiers } from './subscription/StoreVerifiers';

export type Dependencies = {
  readonly auth: Auth;
  readonly firestore: Firestore;
  readonly clock: Clock;
  readonly t: TFunction;
  readonly mailer: Mailer;
  /** Returns the public URL of the HTTPS function `name`. Call it only inside a handler. */
  readonly getFunctionUrl: (name: string) => string;
  /** Returns the link in player invites. Call it only inside a handler. */
  readonly getCompanionAppUrl: () => string;
  readonly storeVerifiers: StoreVerifiers;
};

/** Settings are getters, because parameters and secrets have no value until a handler runs. */
type ServerSettings = SmtpSettings & {
  readonly getFunctionsUrl: () => string;
  readonly getCompanionAppUrl: () => string;
  readonly storeVerifiers: StoreVerifiers;
};

export function createDependencies(settings: ServerSettings): Dependencies {
  const app = initializeApp();
  const { t } = createI18n('en');
  return {
    auth: getAuth(app),
    firestore: getFirestore(app),
    clock: systemClock,
    t,
    mailer: createSmtpMailer(settings, t),
    getFunctionUrl: (name) => `${settings.getFunctionsUrl()}/${name}`,
    getCompanionAppUrl: settings.getCompanionAppUrl,
    storeVerifiers: settings.storeVerifiers,
  };
}
