import { randomUUID } from 'node:crypto';

import { DEMO_PLACES } from '@waypact/dev/server/demo-region/places';
import { createPositionReport, sendTestAlert } from '@waypact/dev/testing/test-group-trips';
import { addTestMember, createCheckpoint, createTestPlan } from '@waypact/dev/testing/test-plans';
import { createTestSegment, createTestTrip } from '@waypact/dev/testing/test-trips';
import type { TestUser } from '@waypact/dev/testing/test-users';
import { onTestFinished } from 'vitest';

/** Creates a plan and a trip of `owner`, and returns valid values by field name that refer to them. */
export async function createFieldSamples(owner: TestUser, member: TestUser, planStatus: 'draft' | 'active') {
  const { id: planId } = await createTestPlan(owner);
  await addTestMember(owner, planId, member, 'edit');
  const { townSquare, harbour } = DEMO_PLACES;
  const { lat, lon } = townSquare;
  if (planStatus === 'active') await owner.requestBody('POST', `/plans/${planId}/start`, { lat, lon });
  const alertId = randomUUID();
  await sendTestAlert(member, planId, { id: alertId });
  const { id: tripId } = await createTestTrip(owner, { segments: [createTestSegment({ pointCount: 1 })] });
  // A video job for the trip, or a batched receipt for the plan, would write during the next test.
  onTestFinished(async () => {
    for (const path of [`/trips/${tripId}`, `/plans/${planId}`]) await owner.sendRequest('DELETE', path);
  });
  return {
    ...createPositionReport({ lat, lon }),
    ...{ north: lat + 0.01, south: lat, east: lon + 0.01, west: lon, z: 0, x: 0, y: 0 },
    ...{ from: `${lat},${lon}`, to: `${harbour.lat},${harbour.lon}` },
    ...{ planId, targetId: planId, alertId, tripId, userId: member.id, email: member.email },
    diff: { title: 'Renamed', added: [{ index: 0, checkpoint: createCheckpoint({ photoKeys: [randomUUID()] }) }] },
    version: 1,
    chunkIndex: 0,
    code: '123456',
    cursor: undefined,
  };
}

/** Builds a value that satisfies the JSON Schema `schema`, with every optional field present. */
export function createSample(schema, fieldSamples: object, fieldName = '') {
  if (fieldName in fieldSamples) return structuredClone(fieldSamples[fieldName]);
  const variant = (schema.anyOf ?? schema.oneOf ?? schema.allOf)?.[0];
  if (variant) return createSample(variant, fieldSamples);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'object') {
    const entries = Object.entries(schema.properties ?? {});
    return Object.fromEntries(entries.map(([name, property]) => [name, createSample(property, fieldSamples, name)]));
  }
  if (schema.type === 'array') {
    return Array.from({ length: schema.minItems || 1 }, () => createSample(schema.items, fieldSamples));
  }
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'date-time') return new Date().toISOString();
  return { string: 'text', boolean: false }[schema.type] ?? 1;
}

/** Lists the key path of every value inside `value`. */
export function listKeyPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [[key], ...listKeyPaths(child).map((keys) => [key, ...keys])]);
}

/** Returns a copy of `root` with `replacement` at `keyPath`. */
export function replaceValue(root, [key, ...remainingKeys]: string[], replacement: unknown) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(root), { [key]: replaceValue(root[key], remainingKeys, replacement) });
}
