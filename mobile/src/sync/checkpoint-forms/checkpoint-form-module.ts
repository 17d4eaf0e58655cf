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

  account.getModule(planModule).addRemovalListener(deleteForm);
  return {
    getForm: (planId) => formByPlanId.get(planId),
    storeForm(form) {
      formByPlanId.set(form.planId, form);
      return account.storage.writeValues({ [KEY_PREFIX + form.planId]: form });
    },
    deleteForm,
  };
}
