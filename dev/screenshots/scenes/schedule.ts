import type { Scene } from '../Scene';

export const scheduleScenes: readonly Scene[] = [];
