import { createSelector as createUntypedSelector } from 'reselect';

import type { AppState } from './AppState';

/** Memoizes a selector by the identity of its inputs, so derived data is computed once per change. */
export const createSelector = createUntypedSelector.withTypes<AppState>();
