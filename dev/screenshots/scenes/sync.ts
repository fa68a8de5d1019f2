import type { Scene } from '../Scene';

export const syncScenes: readonly Scene[] = [];
