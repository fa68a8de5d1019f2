import type { Page } from 'playwright-core';

import type { RootRoutes } from '../../navigation/routes';
import type { TestStore, TestStoreOptions } from '../testing/createTestStore';

type SceneRoute = {
  [Name in keyof RootRoutes]: { name: Name; params?: RootRoutes[Name] };
}[keyof RootRoutes];

/** One screen in one state. Both the browser and Node import scenes, so they import no component. */
export type Scene = {
  /** The file name, which starts with the area: "library-empty". */
  readonly name: string;
  /** Unlike in tests, isOnline defaults to true. */
  readonly store?: TestStoreOptions;
  /** Runs in the browser as the signed-in role, before the first render. */
  readonly prepare?: (store: TestStore) => unknown;
  /** Opened in order. */
  readonly routes?: readonly SceneRoute[];
  /** Runs in Node after the routes have opened. */
  readonly interact?: (page: Page) => Promise<unknown>;
};
