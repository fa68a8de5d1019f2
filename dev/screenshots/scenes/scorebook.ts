import type { Scene } from '../Scene';

export const scorebookScenes: readonly Scene[] = [];
