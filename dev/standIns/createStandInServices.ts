import type { Account } from '../../schemas/account';
import {
  createDeviceStandIns,
  type DeviceStandInOptions,
  type DeviceStandIns,
} from './createDeviceStandIns';
import { createFakeAuth } from './createFakeAuth';
import { createFakeBilling } from './createFakeBilling';
import { createFakeServerFunctions } from './createFakeServerFunctions';
import { createMemoryMediaStore } from './createMemoryMediaStore';
import { assignTeam, createMemoryRemoteStore } from './createMemoryRemoteStore';

export type StandInServices = DeviceStandIns & {
  readonly auth: ReturnType<typeof createFakeAuth>;
  readonly remoteStore: ReturnType<typeof createMemoryRemoteStore>;
  readonly serverFunctions: ReturnType<typeof createFakeServerFunctions>;
  readonly mediaStore: ReturnType<typeof createMemoryMediaStore>;
  readonly billing: ReturnType<typeof createFakeBilling>;
};

/** Returns services that need no device and no emulator, with a backend that knows `account`. */
export function createStandInServices(
  account: Account | null,
  options: DeviceStandInOptions = {},
): StandInServices {
  const remoteStore = createMemoryRemoteStore(account);
  const serverFunctions = createFakeServerFunctions();
  serverFunctions.handlers.registerTeam = (input) => {
    assignTeam(remoteStore, account?.user.id ?? '', input);
    return {};
  };
  return {
    ...createDeviceStandIns(options),
    auth: createFakeAuth(account),
    remoteStore,
    serverFunctions,
    mediaStore: createMemoryMediaStore(),
    billing: createFakeBilling(),
  };
}
