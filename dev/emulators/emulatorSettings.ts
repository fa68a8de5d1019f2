import { emulators } from '../../firebase.dev.json';

/** The "demo-" prefix keeps the Firebase CLI from contacting a real project. */
export const PROJECT_ID = 'demo-rondobook';
export const LOOPBACK_HOST = '127.0.0.1';

export type EmulatorPorts = Readonly<Record<'auth' | 'firestore' | 'functions' | 'inbox', number>>;

export const DEVELOPMENT_PORTS: EmulatorPorts = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  inbox: 8025,
};

export function getFunctionsUrl(host: string, ports: EmulatorPorts): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
}
