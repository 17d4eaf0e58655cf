import { useEffect, useMemo } from 'react';

import type { OutputFile } from '@/platform/files/types';
import { useServices } from '@/platform/services';

/** Returns a URI for `file` that is valid while the caller is mounted. */
export function useTemporaryUri(file: OutputFile): string {
  const { files } = useServices();
  const temporaryFile = useMemo(() => files.createTemporaryFile(file), [file, files]);
  useEffect(() => temporaryFile.deleteFile, [temporaryFile]);
  return temporaryFile.uri;
}
