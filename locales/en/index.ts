import { auth } from './auth';
import { board } from './board';
import { calendarImport } from './calendarImport';
import { club } from './club';
import { common } from './common';
import { documents } from './documents';
import { editor } from './editor';
import { library } from './library';
import { mail } from './mail';
import { match } from './match';
import { rosterImport } from './rosterImport';
import { schedule } from './schedule';
import { scorebook } from './scorebook';
import { sessions } from './sessions';
import { settings } from './settings';
import { sharing } from './sharing';
import { starterDrills } from './starterDrills';
import { statistics } from './statistics';
import { subscription } from './subscription';
import { sync } from './sync';
import { teams } from './teams';

export const en = {
  auth,
  board,
  calendarImport,
  club,
  common,
  documents,
  editor,
  library,
  mail,
  match,
  rosterImport,
  schedule,
  scorebook,
  sessions,
  settings,
  sharing,
  starterDrills,
  statistics,
  subscription,
  sync,
  teams,
} as const;
