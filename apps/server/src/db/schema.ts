import type {
  ActionRecord,
  AnchorState,
  CanyonInput,
  CanyonStatus,
  CanyonSummary,
  Conditions,
  ObstacleInput,
  PoiInput,
  Report,
  Segment,
  TargetType,
  TrackPoint,
  WaterLevel,
} from "@canyon-topo/core";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });
const INSTANT = { withTimezone: true, precision: 3 } as const;
const NUMBER = { mode: "number" } as const;

/** One row. */
export const site = pgTable("site", {
  /** Names this line of revisions. A restore must replace it, so that readers start again. */
  epoch: uuid().primaryKey(),
  signingKey: text().notNull(),
  /** Rises with each change, in commit order. No other revision is above it. */
  revision: bigint(NUMBER).notNull().default(0),
});

export const users = pgTable("users", {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  nickname: text().notNull(),
  nicknameChosen: boolean().notNull().default(false),
  banReason: text(),
  /** When their list of blocked people last changed. */
  revision: bigint(NUMBER).notNull().default(0),
  createdAt: timestamp(INSTANT).notNull(),
});

/** The state of sign-in for one e-mail address, which may have no account. */
export const signIns = pgTable(
  "sign_ins",
  {
    addressHash: text().primaryKey(),
    codeHash: text(),
    codeExpiresAt: timestamp(INSTANT),
    wrongTries: integer().notNull().default(0),
    /** Recent events, as epoch milliseconds. */
    requestedAt: json().$type<number[]>().notNull().default([]),
    failedAt: json().$type<number[]>().notNull().default([]),
    /** The ban on an account that was then deleted. It passes to the address's next account. */
    banReason: text(),
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.updatedAt)],
);

export const blocks = pgTable(
  "blocks",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.blockedId] })],
);

/** What an author wrote, tracks apart. It is always read and written whole. */
export type Guide = Omit<CanyonInput, "status" | "tracks" | "obstacles" | "pois"> & {
  obstacles: (ObstacleInput & { id: string })[];
  pois: (PoiInput & { id: string })[];
};

export const canyons = pgTable(
  "canyons",
  {
    id: uuid().primaryKey(),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** A deleted canyon keeps its row, emptied, so that its id is never used again. */
    status: text().$type<CanyonStatus | "deleted">().notNull(),
    version: integer().notNull(),
    updatedAt: timestamp(INSTANT).notNull(),
    guide: json().$type<Guide>().notNull(),
    /** The guide's part of the summary, so that lists never read whole guides. */
    facts: json().$type<Omit<CanyonSummary, "id" | "version" | keyof Conditions>>().notNull(),
    conditions: json().$type<Conditions>().notNull(),
    /** Set while a moderator keeps it unpublished, with the status to give back. */
    hold: json().$type<{ reason: string; status: CanyonStatus }>(),
    /** When it or one of its reports last changed. */
    revision: bigint(NUMBER).notNull().default(0),
    /** When it last changed for the public. Null if it was never published. */
    catalogueRevision: bigint(NUMBER),
  },
  (table) => [index().on(table.authorId), index().on(table.catalogueRevision)],
);

export const tracks = pgTable(
  "tracks",
  {
    canyonId: uuid()
      .notNull()
      .references(() => canyons.id),
    segment: text().$type<Segment>().notNull(),
    points: json().$type<TrackPoint[]>().notNull(),
    breaks: json().$type<number[]>().notNull(),
    lengthM: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.canyonId, table.segment] })],
);

/** Core's `warningKind`, for the reports table. A query uses the index only if it says it in the same words. */
export const IS_WARNING = sql`(warning or water_level = 'dangerous')`;

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey(),
    canyonId: uuid()
      .notNull()
      .references(() => canyons.id),
    authorId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** A deleted report keeps its row, emptied, so that a late repeat cannot bring it back. */
    state: text().$type<"published" | "hidden" | "deleted">().notNull(),
    hiddenBy: text().$type<Report["hiddenBy"]>(),
    moderationReason: text(),
    visitDate: date().notNull(),
    waterLevel: text().$type<WaterLevel>().notNull(),
    anchorState: text().$type<AnchorState>().notNull(),
    text: text().notNull(),
    obstacleId: text(),
    warning: boolean().notNull(),
    descended: boolean().notNull(),
    waterTempC: doublePrecision(),
    /** Rises strictly within a canyon, in commit order. */
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index().on(table.canyonId, table.createdAt),
    index().on(table.canyonId, table.visitDate, table.createdAt),
    index("reports_warnings_index").on(table.canyonId, table.visitDate, table.createdAt).where(IS_WARNING),
    index().on(table.authorId),
  ],
);

export const photos = pgTable(
  "photos",
  {
    reportId: uuid()
      .notNull()
      .references(() => reports.id),
    id: uuid().notNull(),
    position: integer().notNull(),
    /** Of the file as it was sent, to recognise a repeat. */
    sentSha256: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    image: bytea().notNull(),
    thumbnail: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.id] })],
);

const target = { targetType: text().$type<TargetType>().notNull(), targetId: uuid().notNull() };

export const flags = pgTable(
  "flags",
  {
    ...target,
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    reason: text().notNull(),
    /** A cleared flag no longer counts, and stays so that its author cannot flag again. */
    cleared: boolean().notNull().default(false),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.targetId, table.targetType, table.reporterId] }),
    index().on(table.reporterId),
  ],
);

/** One row for each thing that was flagged or acted on: the moderation queue. */
export const cases = pgTable(
  "cases",
  { ...target, waiting: boolean().notNull(), revision: bigint(NUMBER).notNull() },
  (table) => [primaryKey({ columns: [table.targetId, table.targetType] })],
);

export const actions = pgTable(
  "actions",
  {
    revision: bigint(NUMBER).primaryKey(),
    ...target,
    action: text().$type<ActionRecord["action"]>().notNull(),
    reason: text().notNull(),
    moderatorId: uuid().references(() => users.id, { onDelete: "set null" }),
    createdAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.targetId)],
);

/** Each comes after those that it refers to, which is the order in which a backup holds them. */
export const TABLES = [site, users, signIns, blocks, canyons, tracks, reports, photos, flags, cases, actions];
