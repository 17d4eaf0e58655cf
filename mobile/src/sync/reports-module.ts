import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';
import type { CreateReportRequest, Report, ReportTarget } from '@waypact/core';

import { fetchItems } from '@/api/client';

import type { Account } from './account';
import type { OutboxEntry } from './outbox';
import { PERSISTED_QUERY_OPTIONS } from './query-cache';

/** A target that the user has reported. `targetName` and `status` are unknown while the report is in the outbox. */
export type ReportedTarget = ReportTarget & Pick<Report, 'isHidden'> & Partial<Pick<Report, 'targetName' | 'status'>>;

interface Reports {
  listOptions: UseQueryOptions<Report[], Error, Report[], string[]>;
  /** Resolves once the report is in the outbox. */
  submitReport(request: CreateReportRequest): Promise<void>;
  setTargetHidden(target: ReportTarget, isHidden: boolean): Promise<void>;
}

const QUEUE_NAME = 'reports';

export function getTargetKey({ targetType, targetId }: ReportTarget): string {
  return `${targetType}/${targetId}`;
}

/** Applies the unsent `entries` to the server's `reports`, which are in creation order. Keyed by `getTargetKey`. */
export function mergeReportedTargets(reports: Report[], entries: OutboxEntry[]): Map<string, ReportedTarget> {
  const targets = new Map<string, ReportedTarget>(reports.map((report) => [getTargetKey(report), report]));
  for (const { payload } of entries as OutboxEntry<ReportTarget>[]) {
    const key = getTargetKey(payload);
    targets.set(key, { isHidden: false, ...targets.get(key), ...payload });
  }
  return targets;
}

export function isUnsentReportEntry({ queueName, failureMessage }: OutboxEntry): boolean {
  return queueName === QUEUE_NAME && !failureMessage;
}

export function reportsModule({ api, connection, outbox, queryClient, services }: Account): Reports {
  const listOptions = queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['reports'],
    queryFn: () => fetchItems<Report>(api, '/reports'),
    // Every row of a list reads this query, so mounting a row must not refetch it.
    staleTime: Infinity,
  });

  /** Runs before an entry leaves the outbox, so that its effect never disappears from the screen. */
  async function reloadReports(): Promise<void> {
    await queryClient.cancelQueries(listOptions);
    queryClient.setQueryData(listOptions.queryKey, await fetchItems<Report>(api, '/reports'));
  }

  queryClient.setQueryDefaults(listOptions.queryKey, PERSISTED_QUERY_OPTIONS);
  connection.addEventListener('account:updated', () => void queryClient.invalidateQueries(listOptions));
  outbox.registerHandler<CreateReportRequest>('report', {
    sendEntry: ({ payload }) => api.post('/reports', payload).then(reloadReports),
    handleRejection: () => 'Your report was not sent.',
  });
  outbox.registerHandler<ReportedTarget>('report-visibility', {
    sendEntry: ({ payload }) =>
      api[payload.isHidden ? 'put' : 'delete'](`/hidden-content/${getTargetKey(payload)}`).then(reloadReports),
    // The report was refused, which the user has been told.
    handleRejection: () => undefined,
  });

  return {
    listOptions,
    submitReport(request) {
      const id = services.generateId();
      return outbox.enqueueEntry({ id, kind: 'report', queueName: QUEUE_NAME, payload: { ...request, id } });
    },
    setTargetHidden: ({ targetType, targetId }, isHidden) =>
      outbox.enqueueEntry({
        id: `report-visibility/${targetType}/${targetId}`,
        kind: 'report-visibility',
        queueName: QUEUE_NAME,
        payload: { targetType, targetId, isHidden },
      }),
  };
}
