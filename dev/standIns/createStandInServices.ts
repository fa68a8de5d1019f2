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
import { createMemoryRemoteStore } from './createMemoryRemoteStore';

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
  return {
    ...createDeviceStandIns(options),
    auth: createFakeAuth(account),
    remoteStore: createMemoryRemoteStore(account),
    serverFunctions: createFakeServerFunctions(),
    mediaStore: createMemoryMediaStore(),
    billing: createFakeBilling(),
  };
}
