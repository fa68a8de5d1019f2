import type { Scene } from '../Scene';

export const matchScenes: readonly Scene[] = [];
