import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Report } from '@waypact/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount, useAccountModule } from '@/auth/hooks';
import { isUnsentReportEntry, mergeReportedTargets, type ReportedTarget, reportsModule } from '@/sync/reports-module';

/** `targets` includes the reports and changes that are still in the outbox. */
export function useReportedTargets(): { query: UseQueryResult<Report[]>; targets: Map<string, ReportedTarget> } {
  const query = useQuery(useAccountModule(reportsModule).listOptions);
  const unsentEntries = useStore(
    useAccount().outbox.store,
    useShallow(({ entries }) => entries.filter(isUnsentReportEntry)),
  );
  return { query, targets: mergeReportedTargets(query.data ?? [], unsentEntries) };
}
