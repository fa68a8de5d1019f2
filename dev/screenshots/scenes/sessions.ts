import type { Scene } from '../Scene';

export const sessionsScenes: readonly Scene[] = [];
