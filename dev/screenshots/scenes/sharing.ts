import type { Scene } from '../Scene';

export const sharingScenes: readonly Scene[] = [];
