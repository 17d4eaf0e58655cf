import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '@/auth/hooks';
import { showToast } from '@/components/toast';
import { playSosHaptic } from '@/platform/sos-haptics';
import { alertModule } from '@/sync/group-trips/alert-module';
import { getSafeTitle, getSosTitle } from '@/sync/group-trips/alert-wording';

/** Announces incoming alerts in the app, and opens the route of a pressed notification. */
export function useAlertFeedback(): void {
  const account = useAccount();
  useEffect(() => {
    const alerts = account.getModule(alertModule);
    const removers = [
      account.services.notifications.addPressListener((path) => router.navigate(path as Href)),
      alerts.addSafeListener((alert) => showToast(getSafeTitle(alert))),
      alerts.store.subscribe(({ incomingAlerts }, previousState) => {
        for (const alert of incomingAlerts) {
          if (alert.isAcknowledged || previousState.incomingAlerts.some(({ id }) => id === alert.id)) continue;
          playSosHaptic();
          AccessibilityInfo.announceForAccessibility(getSosTitle(alert));
        }
      }),
    ];
    return () => removers.forEach((removeListener) => removeListener());
  }, [account]);
}
