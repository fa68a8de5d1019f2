import type { Scene } from '../Scene';

export const teamsScenes: readonly Scene[] = [];
