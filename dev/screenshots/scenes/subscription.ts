import type { Scene } from '../Scene';

export const subscriptionScenes: readonly Scene[] = [];
