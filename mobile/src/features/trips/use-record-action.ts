import { router } from 'expo-router';

import { useAccountModule } from '@/auth/hooks';
import { recorderModule } from '@/sync/trips/recorder-module';

/** The action of a Record button. The route alone starts nothing, so that a link or a reload cannot track the user. */
export function useRecordAction(): () => void {
  const recorder = useAccountModule(recorderModule);
  return () => {
    if (!recorder.store.getState().recording) void recorder.requestRecording();
    router.push('/record');
  };
}
