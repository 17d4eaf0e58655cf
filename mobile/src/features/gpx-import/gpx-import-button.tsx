import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAccount } from '@/auth/hooks';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ProgressBar } from '@/components/progress-bar';

import { describeImportError, type GpxImportResult, importGpxFile } from './gpx-import';
import { ImportResultDialog } from './import-result-dialog';

type ImportState =
  | { status: 'reading'; fileName: string; fraction: number; abortController: AbortController }
  | { status: 'finished'; result: GpxImportResult }
  | { status: 'failed'; error: unknown };

export function GpxImportButton(): ReactNode {
  const account = useAccount();
  const [state, setState] = useState<ImportState>();
  const closeDialog = (): void => setState(undefined);

  async function importPickedFile(): Promise<void> {
    const file = await account.services.files.pickFile();
    if (!file) return;
    const abortController = new AbortController();
    const showProgress = (fraction: number): void =>
      setState({ status: 'reading', fileName: file.name, fraction, abortController });
    abortController.signal.addEventListener('abort', closeDialog);
    showProgress(0);

    const result = await importGpxFile(account, file, abortController.signal, showProgress);
    if (!result) return;
    const needsDialog = !result.tripId || result.waypoints.length > 0 || result.warnings.length > 0;
    setState(needsDialog ? { status: 'finished', result } : undefined);
    if (!needsDialog) router.push(`/trips/${result.tripId}`);
  }

  function startImport(): void {
    importPickedFile().catch((error: unknown) => setState({ status: 'failed', error }));
  }

  return (
    <>
      <Button label="Import GPX" icon="upload" variant="outlined" size="compact" onPress={startImport} />
      {state?.status === 'reading' && (
        <Dialog
          title="Importing…"
          onClose={() => state.abortController.abort()}
          actions={[{ label: 'Cancel', variant: 'outlined', onPress: () => state.abortController.abort() }]}
        >
          <AppText color="textSecondary">{state.fileName}</AppText>
          <ProgressBar label="Import progress" fraction={state.fraction} />
        </Dialog>
      )}
      {state?.status === 'failed' && (
        <Dialog
          title="Nothing was imported"
          onClose={closeDialog}
          actions={[{ label: 'Choose another file', onPress: startImport }]}
        >
          <AppText role="alert" color="textSecondary">
            {describeImportError(state.error)}
          </AppText>
        </Dialog>
      )}
      {state?.status === 'finished' && <ImportResultDialog result={state.result} onClose={closeDialog} />}
    </>
  );
}
