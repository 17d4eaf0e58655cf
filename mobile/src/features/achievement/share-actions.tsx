import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/button';
import { ErrorNotice } from '@/components/states';
import { showToast } from '@/components/toast';
import { useAsyncAction } from '@/components/use-async-action';
import type { OutputFile } from '@/platform/files/types';
import { useServices } from '@/platform/services';
import { openSystemSettings } from '@/platform/system-settings';

/** Disabled until there is a `file`. */
export function ShareActions({ file }: { file?: OutputFile }): ReactNode {
  const { files } = useServices();
  const sharing = useAsyncAction(async () => files.shareFile(file!));
  const saving = useAsyncAction(async () => {
    const result = await files.saveMedia(file!);
    if (result === 'saved') showToast('Saved to your photos');
    if (result === 'denied') {
      showToast("Waypact isn't allowed to add to your photos.", {
        label: 'Open settings',
        onPress: openSystemSettings,
      });
    }
  });
  return (
    <>
      <ErrorNotice error={saving.error ?? sharing.error} />
      <ButtonRow
        hasEqualWidths
        actions={[
          {
            label: 'Save',
            icon: 'download',
            variant: 'outlined',
            disabled: !file,
            isBusy: saving.isPending,
            onPress: saving.runAction,
          },
          { label: 'Share', icon: 'share', disabled: !file, isBusy: sharing.isPending, onPress: sharing.runAction },
        ]}
      />
    </>
  );
}
