import { createStore } from 'zustand/vanilla';

import type { KeyValueStore, StorageWrites } from '@/platform/storage/types';

/** One stored value per plan under `keyPrefix`, kept equal in every browser tab. */
export class PlanRecords<Value extends { planId: string }> {
  /** Keyed by plan ID. */
  readonly store = createStore<Record<string, Value>>(() => ({}));

  constructor(
    private readonly storage: KeyValueStore,
    private readonly keyPrefix: string,
  ) {
    storage.subscribeToExternalWrites(keyPrefix, () => void this.loadRecords());
  }

  async loadRecords(): Promise<void> {
    const values = await this.storage.listValues<Value>(this.keyPrefix);
    this.store.setState(Object.fromEntries(values.map((value) => [value.planId, value])), true);
  }

  /** An undefined result deletes the record. `commitWrites` can store the change atomically with an outbox entry. */
  updateRecord(
    planId: string,
    computeValue: (value: Value | undefined) => Value | undefined,
    commitWrites = (writes: StorageWrites): Promise<void> => this.storage.writeValues(writes),
  ): Promise<void> {
    const key = this.keyPrefix + planId;
    return this.storage.runExclusive(this.keyPrefix, async () => {
      await commitWrites({ [key]: computeValue(await this.storage.getValue<Value>(key)) });
      await this.loadRecords();
    });
  }

  deleteRecord(planId: string): Promise<void> {
    return this.updateRecord(planId, () => undefined);
  }
}
