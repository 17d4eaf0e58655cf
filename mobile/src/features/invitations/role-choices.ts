import type { GrantableRole } from '@waypact/core';

import type { Choice } from '@/components/choices';
import { ROLE_ICONS, ROLE_LABELS } from '@/components/role-pill';

export const ROLE_DESCRIPTIONS: Record<GrantableRole, string> = {
  view: 'Viewers follow the plan, see the group and can send SOS.',
  edit: 'Editors follow the plan and can change its checkpoints, notes and photos.',
};

export const ROLE_CHOICES = (['view', 'edit'] as const).map((role): Choice<GrantableRole> => ({
  value: role,
  label: ROLE_LABELS[role],
  icon: ROLE_ICONS[role],
  description: ROLE_DESCRIPTIONS[role],
}));
