import type { Scene } from '../Scene';

export const editorScenes: readonly Scene[] = [];
