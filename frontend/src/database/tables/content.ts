import type { Entry } from '@pado/core/model/entry';
import type { Insight } from '@pado/core/model/insight';
import type { PlaceCategory } from '@pado/core/model/place';
import type { PromptWindow } from '@pado/core/model/promptWindow';
import type { Recommendation } from '@pado/core/model/recommendation';
import type { RowKind } from '@pado/core/model/rowKinds';
import type { Locale, Setting } from '@pado/core/model/settings';
import type { SituationKey } from '@pado/core/model/situation';
import type { Feeling } from '@pado/core/mood/feelings';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, type SQLiteTable } from 'drizzle-orm/sqlite-core';

export const entries = sqliteTable(
  'entries',
  {
    id: text('id').primaryKey(),
    pleasure: real('pleasure').notNull(),
    arousal: real('arousal'),
    dominance: real('dominance'),
    label: text('label').$type<Feeling>(),
    situations: text('situations', { mode: 'json' }).$type<SituationKey[]>().notNull(),
    lat: real('lat'),
    lng: real('lng'),
    accuracy: real('accuracy'),
    placeName: text('place_name').$type<PlaceCategory>(),
    source: text('source').$type<Entry['source']>().notNull(),
    createdAt: integer('created_at').notNull(),
    utcOffset: integer('utc_offset').notNull(),
    localDate: text('local_date').notNull(),
    /** Set while a deletion can still be undone. It never leaves this phone. */
    hiddenAt: integer('hidden_at'),
    note: text('note'),
  },
  (table) => [
    index('entries_by_time').on(table.localDate, table.createdAt, table.id),
    index('entries_located')
      .on(table.localDate, table.createdAt)
      .where(sql`lat is not null`),
    index('entries_hidden')
      .on(table.hiddenAt)
      .where(sql`hidden_at is not null`),
  ],
);

export const settings = sqliteTable('settings', {
  id: text('id').primaryKey(),
  value: text('value', { mode: 'json' }).$type<Setting['value']>().notNull(),
});

export const promptWindows = sqliteTable('prompt_windows', {
  id: text('id').$type<PromptWindow['id']>().primaryKey(),
  start: text('start').notNull(),
  end: text('end').notNull(),
  enabled: integer('enabled', { mode: 'boolean' }).notNull(),
});

export const ownSituations = sqliteTable('own_situations', {
  id: text('id').primaryKey(),
  name: text('name'),
  hidden: integer('hidden', { mode: 'boolean' }).notNull(),
});

export const namedPlaces = sqliteTable('named_places', {
  id: text('id').primaryKey(),
  lat: real('lat'),
  lng: real('lng'),
  category: text('category').$type<PlaceCategory>(),
});

export const healthReadings = sqliteTable(
  'health_readings',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    steps: integer('steps'),
    sleepHours: real('sleep_hours'),
  },
  (table) => [index('health_by_date').on(table.date)],
);

export const recommendations = sqliteTable(
  'recommendations',
  {
    id: text('id').primaryKey(),
    entryId: text('entry_id').notNull(),
    actionKey: text('action_key').notNull(),
    minutes: integer('minutes').notNull(),
    rank: integer('rank').notNull(),
    reason: text('reason'),
    reasonLocale: text('reason_locale').$type<Locale>(),
    status: text('status').$type<Recommendation['status']>().notNull(),
    premiumOnly: integer('premium_only', { mode: 'boolean' }).notNull(),
  },
  (table) => [index('recommendations_by_entry').on(table.entryId)],
);

export const insights = sqliteTable(
  'insights',
  {
    id: text('id').primaryKey(),
    kind: text('kind').$type<Insight['kind']>().notNull(),
    periodStart: text('period_start').notNull(),
    periodEnd: text('period_end').notNull(),
    locale: text('locale').$type<Locale>().notNull(),
    text: text('text'),
    factors: text('factors', { mode: 'json' }).$type<Insight['factors']>(),
    noteEntryIds: text('note_entry_ids', { mode: 'json' }).$type<string[]>().notNull(),
    createdAt: integer('created_at').notNull(),
  },
  (table) => [index('insights_by_period').on(table.kind, table.periodEnd)],
);

export const wrappedKeys = sqliteTable('wrapped_keys', {
  id: text('id').primaryKey(),
  envelope: text('envelope').notNull(),
});

/** Live rows only: a deleted row leaves nothing but its version. */
export const CONTENT_TABLES = {
  setting: settings,
  window: promptWindows,
  situation: ownSituations,
  place: namedPlaces,
  entry: entries,
  health: healthReadings,
  recommendation: recommendations,
  insight: insights,
  key: wrappedKeys,
} satisfies Record<RowKind, SQLiteTable>;
