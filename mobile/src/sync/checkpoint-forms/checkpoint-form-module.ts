import type { Checkpoint } from '@waypact/core';

import type { Account } from '../account';
import { planModule } from '../plans/plan-module';
import type { CheckpointEdits } from './checkpoint-edits';

const KEY_PREFIX = 'checkpoint-forms/';

interface StoredForm {
  planId: string;
  /** The checkpoint as it was at the last edit, without `edits`. */
  checkpoint: Checkpoint;
  /** Where `checkpoint` is inserted if the plan lacks it. */
  index: number;
  isNew: boolean;
  edits: CheckpointEdits;
}

interface CheckpointFormModule {
  getForm(planId: string): StoredForm | undefined;
  /** Reads storage, which also has the form of another browser tab. */
  readAddedPhotoKeys(planId: string): Promise<string[]>;
  storeForm(form: StoredForm): Promise<void>;
  deleteForm(planId: string): Promise<void>;
}

/** Keeps each plan's unsubmitted checkpoint form: a browser's Back button and the system end one without asking. */
export async function checkpointFormModule(account: Account): Promise<CheckpointFormModule> {
  const storedForms = await account.storage.listValues<StoredForm>(KEY_PREFIX);
  const formByPlanId = new Map(storedForms.map((form) => [form.planId, form]));

  async function deleteForm(planId: string): Promise<void> {
    if (formByPlanId.delete(planId)) await account.storage.writeValues({ [KEY_PREFIX + planId]: undefined });
  }

  const plans = account.getModule(planModule);
  plans.addRemovalListener(deleteForm);
  // No listener is called for a plan that was lost while an expired session had erased its replica.
  account.connection.addEventListener('sync:state', ({ plans: planCounters }) => {
    for (const planId of formByPlanId.keys()) {
      const isMember = planCounters.some((counters) => counters.planId === planId);
      if (!isMember && !plans.store.getState().plans[planId]) void deleteForm(planId);
    }
  });
  return {
    getForm: (planId) => formByPlanId.get(planId),
    readAddedPhotoKeys: async (planId) =>
      (await account.storage.getValue<StoredForm>(KEY_PREFIX + planId))?.edits.addedPhotoKeys ?? [],
    storeForm(form) {
      formByPlanId.set(form.planId, form);
      return account.storage.writeValues({ [KEY_PREFIX + form.planId]: form });
    },
    deleteForm,
  };
}
