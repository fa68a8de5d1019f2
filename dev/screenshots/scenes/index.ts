import type { Scene } from '../Scene';
import { appScenes } from './app';
import { accountScenes } from './account';
import { editorScenes } from './editor';
import { libraryScenes } from './library';
import { matchScenes } from './match';
import { scheduleScenes } from './schedule';
import { scorebookScenes } from './scorebook';
import { sessionsScenes } from './sessions';
import { sharingScenes } from './sharing';
import { subscriptionScenes } from './subscription';
import { syncScenes } from './sync';
import { teamsScenes } from './teams';

export const SCENES: readonly Scene[] = [
  ...appScenes,
  ...accountScenes,
  ...editorScenes,
  ...libraryScenes,
  ...matchScenes,
  ...scheduleScenes,
  ...scorebookScenes,
  ...sessionsScenes,
  ...sharingScenes,
  ...subscriptionScenes,
  ...syncScenes,
  ...teamsScenes,
];
