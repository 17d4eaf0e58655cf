import type { Checkpoint, PublicUser, ReportTargetType } from '@waypact/core';

import { useReportedTargets } from '@/api/reports';
import { useAccountModule } from '@/auth/hooks';
import { getTargetKey, reportsModule } from '@/sync/reports-module';

interface HiddenContent {
  isReported(targetType: ReportTargetType, targetId: string): boolean;
  isHidden(targetType: ReportTargetType, targetId: string): boolean;
  /** Returns `user` without the name and avatar if their profile is hidden. */
  maskUser<User extends PublicUser>(user: User): User;
  /** Returns `checkpoint` without its name, notes and photos if it is hidden. */
  maskCheckpoint(checkpoint: Checkpoint): Checkpoint;
  /** Applies to reported targets only. */
  hideContent(targetType: ReportTargetType, targetId: string): Promise<void>;
  unhideContent(targetType: ReportTargetType, targetId: string): Promise<void>;
}

export function useHiddenContent(): HiddenContent {
  const { targets } = useReportedTargets();
  const { setTargetHidden } = useAccountModule(reportsModule);

  function isHidden(targetType: ReportTargetType, targetId: string): boolean {
    return targets.get(getTargetKey({ targetType, targetId }))?.isHidden ?? false;
  }

  return {
    isReported: (targetType, targetId) => targets.has(getTargetKey({ targetType, targetId })),
    isHidden,
    maskUser: (user) =>
      isHidden('profile', user.userId) ? { ...user, displayName: 'Hidden profile', avatarUrl: null } : user,
    maskCheckpoint: (checkpoint) =>
      isHidden('checkpoint', checkpoint.id)
        ? { ...checkpoint, name: 'Hidden checkpoint', notes: '', photoKeys: [] }
        : checkpoint,
    hideContent: (targetType, targetId) => setTargetHidden({ targetType, targetId }, true),
    unhideContent: (targetType, targetId) => setTargetHidden({ targetType, targetId }, false),
  };
}
