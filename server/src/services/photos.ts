import { randomUUID } from 'node:crypto';

import { collectPhotoKeys } from '@waypact/core';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../db/client';
import { memberships, photos, planResources } from '../db/schema/plans';
import { ApiError } from '../errors';
import { encodeJpeg } from '../media/images';
import { assertPlanNotEnded, lockAuthorizedPlan, type PlanCaller, readAuthorizedPlan } from './plan-access';
import { rethrowResourceError } from './plan-versions';

const IMAGE_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 320;
const UNUSED_PHOTO_RETENTION_DAYS = 30;

/** Stores a photo under `photoKey`, unless one was ever stored there. `readFile` runs only for an authorized caller. */
export async function uploadPhoto(
  context: ServerContext,
  caller: PlanCaller,
  readFile: () => Promise<Buffer>,
  photoKey: string = randomUUID(),
): Promise<{ photoKey: string }> {
  await readAuthorizedPlan(context, caller, 'editCheckpoints');
  const image = await encodeJpeg(await readFile(), IMAGE_SIZE_PX, 'inside');
  const thumbnail = await encodeJpeg(image, THUMBNAIL_SIZE_PX, 'inside');

  await lockAuthorizedPlan(context, caller, 'editCheckpoints', async ({ tx, plan, recordStateChange }) => {
    const isReferenced = collectPhotoKeys(plan).includes(photoKey);
    // A queued upload for a saved checkpoint may arrive after the trip has ended.
    if (!isReferenced) assertPlanNotEnded(plan);
    const upload = { changedAt: context.clock.getTime(), wasUploaded: true };
    const { rowCount } = await tx
      .insert(planResources)
      .values({ id: photoKey, planId: plan.id, ...upload })
      .onConflictDoUpdate({
        target: [planResources.planId, planResources.id],
        set: upload,
        setWhere: eq(planResources.wasUploaded, false),
      })
      .catch(rethrowResourceError);
    if (!rowCount) return;
    await tx.insert(photos).values({ key: photoKey, uploaderId: caller.userId, image, thumbnail });
    if (isReferenced) await recordStateChange();
  });
  return { photoKey };
}

export async function getPhoto(
  { db }: ServerContext,
  userId: string,
  photoKey: string,
  size: 'full' | 'thumbnail',
): Promise<Buffer> {
  const [row] = await db
    .select({ bytes: size === 'full' ? photos.image : photos.thumbnail, wasUploaded: planResources.wasUploaded })
    .from(planResources)
    .innerJoin(memberships, and(eq(memberships.planId, planResources.planId), eq(memberships.userId, userId)))
    .leftJoin(photos, eq(photos.key, planResources.id))
    .where(eq(planResources.id, photoKey));
  if (!row) throw new ApiError('not_found', 'photoKey is unknown, or the caller is not a member');
  if (row.bytes) return row.bytes;
  throw new ApiError(row.wasUploaded ? 'photo_deleted' : 'photo_pending', `photoKey=${photoKey} has no stored photo`);
}

/** Copies the stored photos among `photoKeys` into the plan `planId`. Returns the new key for each copied key. */
export async function copyPhotos(
  { clock }: ServerContext,
  tx: Queryable,
  photoKeys: string[],
  planId: string,
): Promise<Map<string, string>> {
  const rows = await tx.select({ key: photos.key }).from(photos).where(inArray(photos.key, photoKeys));
  const copiedKeys = new Map<string, string>(rows.map(({ key }) => [key, randomUUID()]));
  for (const [sourceKey, copyKey] of copiedKeys) {
    await tx.insert(planResources).values({ id: copyKey, planId, changedAt: clock.getTime(), wasUploaded: true });
    await tx.execute(sql`
      insert into photos (key, uploader_id, image, thumbnail)
      select ${copyKey}, uploader_id, image, thumbnail from photos where key = ${sourceKey}`);
  }
  return copiedKeys;
}

/** Resets `wasUploaded`, so that a device whose draft still uses a deleted photo can upload it again. */
export async function deleteUnusedPhotos({ db, clock }: ServerContext): Promise<void> {
  // A save that restores a key updates its `plan_resources` row, so the row lock excludes that key.
  await db.execute(sql`
    with deleted as (
      delete from photos where key in (
        select r.id from plan_resources r
        join photos on photos.key = r.id
        join plans p on p.id = r.plan_id
        join plan_versions v on v.plan_id = p.id and v.version = p.version
        where r.changed_at < ${subDays(clock.getTime(), UNUSED_PHOTO_RETENTION_DAYS)}
          and not v.checkpoints::jsonb @> jsonb_build_array(jsonb_build_object('photoKeys', array[r.id]))
        for no key update of r skip locked
      ) returning key
    )
    update plan_resources set was_uploaded = false where id in (select key from deleted)`);
}
