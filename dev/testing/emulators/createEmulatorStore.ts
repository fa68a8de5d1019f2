import type { FirebaseApp } from 'firebase/app';

import type { Role } from '../../../schemas/account';
import type { BackendServices } from '../../../services/AppServices';
import type { Credentials } from '../../../services/auth';
import { createBackendServices } from '../../../services/createBackendServices';
import { saveMembership } from '../../../state/account/applyAccount';
import { signInWithPassword, signUp } from '../../../state/account/signIn';
import { createWorkspace, joinWorkspace } from '../../../state/account/workspaceActions';
import type { AppStore } from '../../../state/AppState';
import { createAppStore } from '../../../state/createAppStore';
import { launchApp } from '../../../state/launchApp';
import { createEmulatorApp } from '../../emulators/createEmulatorApp';
import { LOOPBACK_HOST } from '../../emulators/emulatorSettings';
import type { DeviceStandInOptions, DeviceStandIns } from '../../standIns/createDeviceStandIns';
import { SAMPLE_PASSWORD } from '../../standIns/createFakeAuth';
import { createManualClock } from '../../standIns/createManualClock';
import { createStandInServices, type StandInServices } from '../../standIns/createStandInServices';
import { setSubscriptionActive } from '../setSubscriptionActive';
import { readEmulatorPorts } from './readEmulatorPorts';

/** One device: stand-ins for its hardware and billing, and the emulators as its backend. */
export type EmulatorStore = AppStore & {
  readonly services: DeviceStandIns &
    BackendServices &
    Pick<StandInServices, 'billing'> & { readonly firebaseApp: FirebaseApp };
};

export function generateCredentials(): Credentials {
  return { email: `${crypto.randomUUID()}@rondobook.test`, password: SAMPLE_PASSWORD };
}

export function getIdentity(store: AppStore): {
  userId: string;
  email: string;
  workspaceId: string;
} {
  const { account } = store.getState();
  if (!account) throw new Error('account is null');
  return {
    userId: account.user.id,
    email: account.user.email,
    workspaceId: account.activeWorkspaceId ?? '',
  };
}

/** Returns a launched, online, signed-out device. Its background tasks are not started. */
export async function createEmulatorStore(
  options: DeviceStandInOptions = {},
): Promise<EmulatorStore> {
  const firebaseApp = createEmulatorApp({
    name: crypto.randomUUID(),
    host: LOOPBACK_HOST,
    ports: readEmulatorPorts(),
  });
  const services = {
    ...createStandInServices(null, {
      isOnline: true,
      clock: createManualClock(Date.now()),
      ...options,
    }),
    ...createBackendServices(firebaseApp, () => crypto.randomUUID()),
    firebaseApp,
  };
  const store = createAppStore(services) as EmulatorStore;
  store.setState({ isOnline: services.connectivity.get() });
  await launchApp(store);
  return store;
}

/** Returns the device of a new user who has no workspace. */
export async function createUserStore(options?: DeviceStandInOptions): Promise<EmulatorStore> {
  const store = await createEmulatorStore(options);
  await signUp(store, generateCredentials());
  await setSubscriptionActive(store, true);
  return store;
}

/** Returns the device of a new user who is the admin of a new club. */
export async function createAdminStore(options?: DeviceStandInOptions): Promise<EmulatorStore> {
  const store = await createUserStore(options);
  await createWorkspace(store, {
    workspaceId: crypto.randomUUID(),
    name: 'Riverside FC',
    kind: 'club',
    displayName: 'Sam Whitaker',
  });
  return store;
}

/** Joins the user of `store` to the club of adminStore, through the real functions. */
export async function addMember(
  adminStore: AppStore,
  store: AppStore,
  { role, teamIds, displayName }: { role: Role; teamIds: string[]; displayName: string },
): Promise<void> {
  const { serverFunctions } = adminStore.services;
  const { workspaceId } = getIdentity(adminStore);
  const { code } = await serverFunctions.call('getInviteCode', { workspaceId });
  await joinWorkspace(store, { code, displayName });
  const { userId } = getIdentity(store);
  const input = { workspaceId, userId, role, addedTeamIds: teamIds, removedTeamIds: [] };
  await saveMembership(adminStore, await serverFunctions.call('updateMember', input));
  const { memberships } = await store.services.serverFunctions.call('listMemberships', {});
  for (const membership of memberships) await saveMembership(store, membership);
}

/** Returns the device of a new user who has `role` in the club of adminStore. */
export async function createMemberStore(
  adminStore: AppStore,
  role: Role,
  teamIds: string[] = [],
  options?: DeviceStandInOptions,
): Promise<EmulatorStore> {
  const store = await createUserStore(options);
  await addMember(adminStore, store, { role, teamIds, displayName: `New ${role}` });
  return store;
}

/** Returns another device, on which the user of `store` is signed in. */
export async function createSecondDeviceStore(
  store: AppStore,
  options?: DeviceStandInOptions,
): Promise<EmulatorStore> {
  const secondStore = await createEmulatorStore(options);
  await signInWithPassword(secondStore, {
    email: getIdentity(store).email,
    password: SAMPLE_PASSWORD,
  });
  await setSubscriptionActive(secondStore, true);
  return secondStore;
}
