import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes a browser ask before it reloads or closes the page. */
export function useUnloadPrompt(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web') return;
    const controller = new AbortController();
    window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: controller.signal });
    return () => controller.abort();
  }, [isEnabled]);
}
