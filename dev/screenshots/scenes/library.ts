import type { Scene } from '../Scene';

export const libraryScenes: readonly Scene[] = [];
