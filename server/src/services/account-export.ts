import { Readable } from 'node:stream';

import { eq, or } from 'drizzle-orm';
import { ZipFile } from 'yazl';

import type { ServerContext } from '../context';
import { avatars } from '../db/schema/accounts';
import { alerts, livePositions } from '../db/schema/group-trips';
import { invitations, photos } from '../db/schema/plans';
import { listBlockedUsers } from './blocks';
import { classifyError } from './error-classification';
import { matchInbox } from './invitation-states';
import { listPasskeys } from './passkeys';
import { listPlans } from './plans';
import { readProfileRow } from './profiles';
import { defineRateLimit } from './rate-limits';
import { listOwnReports } from './reports';
import { iterateTripFiles } from './trip-export';

type ArchiveEntry = [filePath: string, content: Buffer | string];
type EntrySource = (context: ServerContext, userId: string) => AsyncIterable<ArchiveEntry>;

const exportLimit = defineRateLimit({ name: 'exports', maxCount: 10, windowSec: 3600, store: 'database' });

function formatJson(value: unknown): string {
  return JSON.stringify(value, null, 2);
}

async function* iterateAccountEntries(context: ServerContext, userId: string): AsyncIterable<ArchiveEntry> {
  const { hasDisplayName: _hasDisplayName, ...profile } = await readProfileRow(context, userId);
  yield ['profile.json', formatJson(profile)];
  yield ['passkeys.json', formatJson((await listPasskeys(context, userId)).items)];
  yield ['blocks.json', formatJson((await listBlockedUsers(context, userId)).items)];
  yield ['reports.json', formatJson((await listOwnReports(context, userId)).items)];

  // Omits `token`, which grants access, and `isDropped`, which would tell a sender that they are blocked.
  const { id, planId, fromId, toId, role, state, expiresAt } = invitations;
  const invitationRows = await context.db
    .select({ id, planId, fromId, toId, role, state, expiresAt })
    .from(invitations)
    .where(or(eq(fromId, userId), matchInbox(userId)));
  yield ['invitations.json', formatJson(invitationRows)];
}

async function* iteratePlanEntries(context: ServerContext, userId: string): AsyncIterable<ArchiveEntry> {
  const ownMemberships = [];
  let cursor: string | undefined;
  do {
    const page = await listPlans(context, userId, cursor);
    for (const plan of page.items) {
      // Fields are listed, so that `startLocation` and any later field with another user's position stay out.
      const { id, ownerId, title, version, status, startedAt, endedAt, updatedAt, checkpoints } = plan;
      const members = plan.members.map(({ userId: memberId, displayName, role }) => ({
        userId: memberId,
        displayName,
        role,
      }));
      const content = { id, ownerId, title, version, status, startedAt, endedAt, updatedAt, checkpoints, members };
      yield [`plans/${id}.json`, formatJson(content)];
      const { role, joinedAt } = plan.members.find((member) => member.userId === userId)!;
      ownMemberships.push({ planId: id, title, role, joinedAt, warningAcceptedAt: plan.warningAcceptedAt });
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  yield ['memberships.json', formatJson(ownMemberships)];
}

async function* iterateImageEntries({ db }: ServerContext, userId: string): AsyncIterable<ArchiveEntry> {
  const [avatar] = await db.select().from(avatars).where(eq(avatars.userId, userId));
  if (avatar) yield ['avatar.jpg', avatar.image];
  for (const { key } of await db.select({ key: photos.key }).from(photos).where(eq(photos.uploaderId, userId))) {
    const [photo] = await db.select({ image: photos.image }).from(photos).where(eq(photos.key, key));
    if (photo) yield [`photos/${key}.jpg`, photo.image];
  }
}

async function* iterateGroupTripEntries({ db }: ServerContext, userId: string): AsyncIterable<ArchiveEntry> {
  const { id, planId, kind, lat, lon, createdAt, senderId } = alerts;
  const alertRows = await db.select({ id, planId, kind, lat, lon, createdAt }).from(alerts).where(eq(senderId, userId));
  yield ['alerts.json', formatJson(alertRows)];
  yield ['positions.json', formatJson(await db.select().from(livePositions).where(eq(livePositions.userId, userId)))];
}

async function* iterateTripEntries(context: ServerContext, userId: string): AsyncIterable<ArchiveEntry> {
  const summaries = [];
  for await (const { trip, fileName, gpx } of iterateTripFiles(context, userId)) {
    yield [`trips/${fileName}`, gpx];
    summaries.push({ ...trip, preview: undefined, fileName });
  }
  yield ['trips.json', formatJson(summaries)];
}

const ENTRY_SOURCES: EntrySource[] = [
  iterateAccountEntries,
  iteratePlanEntries,
  iterateGroupTripEntries,
  iterateTripEntries,
  iterateImageEntries,
];

/** Reads an entry only once the one before it is being sent, so a slow download holds two entries and no connection. */
async function writeEntries(context: ServerContext, userId: string, zipFile: ZipFile): Promise<void> {
  for (const iterateEntries of ENTRY_SOURCES) {
    for await (const [filePath, content] of iterateEntries(context, userId)) {
      await new Promise<void>((resolve) =>
        zipFile.addReadStreamLazy(filePath, { compress: typeof content === 'string' }, (provideStream) => {
          provideStream(null, Readable.from([Buffer.from(content)]));
          resolve();
        }),
      );
    }
  }
  zipFile.end();
}

/** Returns the user's data as a ZIP stream. A failure aborts the stream, so no partial archive looks complete. */
export async function exportAccount(context: ServerContext, userId: string): Promise<Readable> {
  await exportLimit.consumeQuota(context, userId);
  const zipFile = new ZipFile();
  const archive = zipFile.outputStream as Readable;
  const abortArchive = (error: unknown): void => void archive.destroy(classifyError(error, context.logger));
  zipFile.on('error', abortArchive);
  writeEntries(context, userId, zipFile).catch(abortArchive);
  return archive;
}
