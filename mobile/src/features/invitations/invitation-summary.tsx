import type { InvitationPreview } from '@waypact/core';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { RolePill } from '@/components/role-pill';
import { Column, Row } from '@/components/stack';

import { ROLE_DESCRIPTIONS } from './role-choices';

/** The plan and the role that an invitation offers. */
export function InvitationSummary({ title, role }: Pick<InvitationPreview, 'title' | 'role'>): ReactNode {
  return (
    <Column gap={8}>
      <AppText variant="header">{title}</AppText>
      <Row>
        <RolePill role={role} />
      </Row>
      <AppText variant="secondary">{ROLE_DESCRIPTIONS[role]}</AppText>
    </Column>
  );
}
