import type { ComponentType } from 'react';

/** Maps each route name to the screen that receives that route's parameters. */
export type ScreenMap<Routes> = {
  readonly [Name in keyof Routes]: ComponentType<{
    readonly route: { readonly params: Routes[Name] };
  }>;
};
