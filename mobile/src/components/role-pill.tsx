import type { Role } from '@waypact/core';
import type { ReactNode } from 'react';

import type { IconName } from './icon';
import { Pill } from './notice';

export const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', edit: 'Can edit', view: 'View only' };
export const ROLE_ICONS: Record<Role, IconName> = { owner: 'key', edit: 'edit-2', view: 'eye' };

export function RolePill({ role }: { role: Role }): ReactNode {
  return <Pill label={ROLE_LABELS[role]} icon={ROLE_ICONS[role]} tone={role === 'owner' ? 'primary' : 'neutral'} />;
}
