import type { AccountModule } from '@/sync/account';
import { checkpointFormModule } from '@/sync/checkpoint-forms/checkpoint-form-module';
import { photoModule } from '@/sync/photos/photo-module';

export const EDITOR_MODULES: AccountModule<unknown>[] = [photoModule, checkpointFormModule];
