import type { ReportTargetType } from '@waypact/core';

import { useReportedTargets } from '@/api/reports';
import { useAccountModule } from '@/auth/hooks';
import { getTargetKey, reportsModule } from '@/sync/reports-module';

interface HiddenContent {
  isReported(targetType: ReportTargetType, targetId: string): boolean;
  isHidden(targetType: ReportTargetType, targetId: string): boolean;
  /** Applies to reported targets only. */
  hideContent(targetType: ReportTargetType, targetId: string): Promise<void>;
  unhideContent(targetType: ReportTargetType, targetId: string): Promise<void>;
}

export function useHiddenContent(): HiddenContent {
  const { targets } = useReportedTargets();
  const { setTargetHidden } = useAccountModule(reportsModule);
  return {
    isReported: (targetType, targetId) => targets.has(getTargetKey({ targetType, targetId })),
    isHidden: (targetType, targetId) => targets.get(getTargetKey({ targetType, targetId }))?.isHidden ?? false,
    hideContent: (targetType, targetId) => setTargetHidden({ targetType, targetId }, true),
    unhideContent: (targetType, targetId) => setTargetHidden({ targetType, targetId }, false),
  };
}
