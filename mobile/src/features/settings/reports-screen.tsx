import { joinMetadata, type ReportTargetType } from '@waypact/core';
import type { ReactNode } from 'react';

import { useReportedTargets } from '@/api/reports';
import { useAccountModule } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import type { IconName } from '@/components/icon';
import { ListGroup, ListRow } from '@/components/list';
import { OfflineNotice } from '@/components/offline-notice';
import { Page } from '@/components/page';
import { EmptyState, QueryContent } from '@/components/states';
import { type ReportedTarget, reportsModule } from '@/sync/reports-module';

const APPEARANCE_BY_TARGET_TYPE: Record<ReportTargetType, { label: string; icon: IconName }> = {
  plan: { label: 'Plan', icon: 'flag' },
  checkpoint: { label: 'Checkpoint', icon: 'map-pin' },
  photo: { label: 'Photo', icon: 'image' },
  profile: { label: 'Profile', icon: 'user' },
};
const STATUS_LABELS = { open: 'In review', closed: 'Reviewed' };

function ReportedTargetRow({ target }: { target: ReportedTarget }): ReactNode {
  const { setTargetHidden } = useAccountModule(reportsModule);
  const { label, icon } = APPEARANCE_BY_TARGET_TYPE[target.targetType];
  const { targetName = label, status, isHidden } = target;
  const actionLabel = isHidden ? 'Show' : 'Hide';
  return (
    <ListRow
      icon={isHidden ? 'eye-off' : icon}
      label={targetName}
      description={status ? joinMetadata(label, STATUS_LABELS[status]) : 'Waiting to send'}
      trailing={
        <Button
          label={actionLabel}
          aria-label={`${actionLabel} ${targetName}`}
          variant="text"
          onPress={() => setTargetHidden(target, !isHidden)}
        />
      }
    />
  );
}

export function ReportsScreen(): ReactNode {
  const { query, targets } = useReportedTargets();
  return (
    <Page title="Reported and hidden" backHref="/settings" isRefreshing={query.isRefetching}>
      {targets.size === 0 ? (
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="eye-off"
              title="Nothing reported"
              message="Plans, checkpoints, photos and profiles that you report are listed here."
            />
          )}
        </QueryContent>
      ) : (
        <>
          <OfflineNotice />
          <AppText color="textSecondary">Hiding changes only what you see, on all your devices.</AppText>
          <ListGroup>
            {[...targets].reverse().map(([key, target]) => (
              <ReportedTargetRow key={key} target={target} />
            ))}
          </ListGroup>
        </>
      )}
    </Page>
  );
}
