import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import { bytea, UTC_MILLISECONDS } from '../columns';

export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  publicId: text().notNull().unique('profiles_public_id_unique'),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  hasDisplayName: boolean().notNull().default(false),
  avatarUrl: text(),
  createdAt: timestamp(UTC_MILLISECONDS).notNull(),
});

/** Selects a `PublicUser` from `profiles`. */
export const PUBLIC_USER_COLUMNS = {
  userId: profiles.id,
  publicId: profiles.publicId,
  displayName: profiles.displayName,
  avatarUrl: profiles.avatarUrl,
};

export const avatars = pgTable('avatars', {
  userId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  /** Random, and new for each upload: it is the only secret in the avatar's URL. */
  key: uuid().notNull().unique(),
  image: bytea().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted. The row then tells a device that reconnects to erase the account's data. */
    userId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    lastUsedAt: timestamp(UTC_MILLISECONDS).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(UTC_MILLISECONDS).notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    credentialId: text().notNull().unique('passkeys_credential_id_unique'),
    publicKey: bytea().notNull(),
    signatureCount: bigint({ mode: 'number' }).notNull(),
    name: text().notNull(),
    createdAt: timestamp(UTC_MILLISECONDS).notNull(),
    lastUsedAt: timestamp(UTC_MILLISECONDS),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable(
  'passkey_challenges',
  {
    challengeHash: text().primaryKey(),
    /** Set for a registration, null for a sign-in. */
    userId: uuid().references(() => profiles.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(UTC_MILLISECONDS).notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    createdAt: timestamp(UTC_MILLISECONDS).notNull(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.blockedId] }), index().on(table.blockedId)],
);

/** The layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
