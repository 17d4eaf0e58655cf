import type { ReportTarget } from '@waypact/core';
import { type ReactNode, useState } from 'react';

import type { MenuAction } from '@/components/action-menu';

import { ReportDialog } from './report-dialog';
import { useHiddenContent } from './use-hidden-content';

interface ReportActions {
  isHidden: boolean;
  /** The target's next step: Report, then Hide, then Show. */
  menuAction: MenuAction;
  /** The report dialog while it is open. The caller renders it. */
  dialog: ReactNode;
}

export function useReportActions(targetType: ReportTarget['targetType'], targetId: string): ReportActions {
  const hiddenContent = useHiddenContent();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isHidden = hiddenContent.isHidden(targetType, targetId);

  function getMenuAction(): MenuAction {
    if (isHidden) {
      return {
        label: `Show ${targetType}`,
        icon: 'eye',
        onPress: () => hiddenContent.unhideContent(targetType, targetId),
      };
    }
    if (hiddenContent.isReported(targetType, targetId)) {
      return {
        label: `Hide ${targetType}`,
        icon: 'eye-off',
        onPress: () => hiddenContent.hideContent(targetType, targetId),
      };
    }
    return { label: `Report ${targetType}`, icon: 'flag', onPress: () => setIsDialogOpen(true) };
  }

  return {
    isHidden,
    menuAction: getMenuAction(),
    dialog: isDialogOpen && <ReportDialog target={{ targetType, targetId }} onClose={() => setIsDialogOpen(false)} />,
  };
}
