import type { z } from 'zod';

import { folderFieldsSchema, tacticFieldsSchema } from './library';
import { matchFieldsSchema } from './matches';
import type { RecordMetadata } from './recordMetadata';
import { attendanceFieldsSchema, eventFieldsSchema } from './schedule';
import { sessionFieldsSchema } from './sessions';
import { statFieldsSchema } from './stats';
import {
  contactFieldsSchema,
  playerDetailsFieldsSchema,
  playerFieldsSchema,
  reportFieldsSchema,
  teamFieldsSchema,
} from './teams';

export type CollectionDefinition = {
  readonly fieldsSchema: z.ZodObject;
  /** 'creator': only the owner edits a record. 'team': colleagues edit it through replicas. */
  readonly ownership: 'creator' | 'team';
  readonly isReadableByScorers: boolean;
  /** Number of records that share one storage key. */
  readonly pageSize: number;
};

/** Declares every synced collection. Storage, sync and permissions follow from these entries. */
export const COLLECTIONS = {
  folders: {
    fieldsSchema: folderFieldsSchema,
    ownership: 'creator',
    isReadableByScorers: false,
    pageSize: 50,
  },
  tactics: {
    fieldsSchema: tacticFieldsSchema,
    ownership: 'creator',
    isReadableByScorers: false,
    pageSize: 1,
  },
  teams: {
    fieldsSchema: teamFieldsSchema,
    ownership: 'team',
    isReadableByScorers: true,
    pageSize: 50,
  },
  players: {
    fieldsSchema: playerFieldsSchema,
    ownership: 'team',
    isReadableByScorers: true,
    pageSize: 50,
  },
  playerDetails: {
    fieldsSchema: playerDetailsFieldsSchema,
    ownership: 'team',
    isReadableByScorers: false,
    pageSize: 50,
  },
  contacts: {
    fieldsSchema: contactFieldsSchema,
    ownership: 'team',
    isReadableByScorers: false,
    pageSize: 50,
  },
  reports: {
    fieldsSchema: reportFieldsSchema,
    ownership: 'creator',
    isReadableByScorers: false,
    pageSize: 25,
  },
  events: {
    fieldsSchema: eventFieldsSchema,
    ownership: 'team',
    isReadableByScorers: true,
    pageSize: 50,
  },
  attendance: {
    fieldsSchema: attendanceFieldsSchema,
    ownership: 'team',
    isReadableByScorers: false,
    pageSize: 25,
  },
  matches: {
    fieldsSchema: matchFieldsSchema,
    ownership: 'team',
    isReadableByScorers: true,
    pageSize: 20,
  },
  sessions: {
    fieldsSchema: sessionFieldsSchema,
    ownership: 'creator',
    isReadableByScorers: false,
    pageSize: 10,
  },
  stats: {
    fieldsSchema: statFieldsSchema,
    ownership: 'team',
    isReadableByScorers: true,
    pageSize: 1000,
  },
} as const satisfies Record<string, CollectionDefinition>;

export type CollectionName = keyof typeof COLLECTIONS;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as readonly CollectionName[];

type FieldsByCollection = {
  [Name in CollectionName]: z.infer<(typeof COLLECTIONS)[Name]['fieldsSchema']>;
};
export type FieldsOf<Name extends CollectionName> = FieldsByCollection[Name];
type RecordsByCollection = { [Name in CollectionName]: Readonly<FieldsOf<Name> & RecordMetadata> };
export type RecordOf<Name extends CollectionName> = RecordsByCollection[Name];
export type SyncedRecord = RecordOf<CollectionName>;

export type Folder = RecordOf<'folders'>;
export type Tactic = RecordOf<'tactics'>;
export type Team = RecordOf<'teams'>;
export type Player = RecordOf<'players'>;
export type Contact = RecordOf<'contacts'>;
export type PlayerReport = RecordOf<'reports'>;
export type ScheduleEvent = RecordOf<'events'>;
export type Attendance = RecordOf<'attendance'>;
export type Match = RecordOf<'matches'>;
export type Session = RecordOf<'sessions'>;
export type MatchStat = RecordOf<'stats'>;
