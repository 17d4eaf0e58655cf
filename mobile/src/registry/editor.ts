import type { AccountModule } from '@/sync/account';
import { photoModule } from '@/sync/photos/photo-module';

export const EDITOR_MODULES: AccountModule<unknown>[] = [photoModule];
