import { formatCount } from '@waypact/core';
import { useStore } from 'zustand';

import { useTrips } from '@/api/trips';
import { useAccount, useAccountModule } from '@/auth/hooks';
import { checkpointFormModule } from '@/sync/checkpoint-forms/checkpoint-form-module';
import { planModule } from '@/sync/plans/plan-module';
import { recorderModule } from '@/sync/trips/recorder-module';

const UNSENT_TRIPS_LABEL = 'Trips or trip changes that are not uploaded';
/** The first matching pattern applies. Null marks outbox kinds that are counted with the plans, or are no user's work. */
const LABELS_BY_KIND_PATTERN: [RegExp, string | null][] = [
  [/^plan-save$|^position$|-acknowledgement$/, null],
  [/^alert$/, 'An SOS or Safe alert that is not sent'],
  [/^trip-/, UNSENT_TRIPS_LABEL],
  [/^photo-/, 'Photos that are not uploaded'],
  [/./, 'Other changes that are not sent'],
];

/** Describes what exists only on this device, one line per kind of work. */
export function useUnsentWork(): string[] {
  const { entries } = useStore(useAccount().outbox.store);
  const isRecording = useStore(useAccountModule(recorderModule).store, ({ recording }) => recording !== undefined);
  const { getForm } = useAccountModule(checkpointFormModule);
  const editedPlanCount = useStore(
    useAccountModule(planModule).store,
    ({ records }) => Object.entries(records).filter(([planId, { edits }]) => edits ?? getForm(planId)).length,
  );
  // A refused upload has no outbox entry once its message is dismissed.
  const hasUnsentTrip = useTrips().trips.some(({ isUploaded }) => !isUploaded);
  const labels = new Set([
    hasUnsentTrip && UNSENT_TRIPS_LABEL,
    isRecording && 'A recording that is not saved',
    editedPlanCount > 0 && `Changes to ${formatCount(editedPlanCount, 'plan')}`,
    ...entries.map(({ kind }) => LABELS_BY_KIND_PATTERN.find(([pattern]) => pattern.test(kind))?.[1]),
  ]);
  return [...labels].filter((label) => typeof label === 'string');
}
