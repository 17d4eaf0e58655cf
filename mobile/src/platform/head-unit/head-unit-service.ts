import Feather from '@expo/vector-icons/Feather';
import { HybridAutoPlay, MapTemplate, setIconFont, useSafeAreaInsets } from '@iternio/react-native-auto-play';
import { createElement, type ReactNode } from 'react';

import { createDestinationPoint, createHeaderActions, createManeuver, createTripConfig } from './auto-play-values';
import type { HeadUnitDisplay, HeadUnitService } from './types';

/** The longest that Android Auto shows an alert. */
const ALERT_DURATION_MS = 10_000;

function logFailure(error: unknown): void {
  console.warn('head unit request failed', error);
}

/** The first `setActions` creates the template, because Android Auto refuses one without actions. */
function createDisplay(component: () => ReactNode): HeadUnitDisplay {
  let rootTemplate: Promise<MapTemplate> | undefined;
  /** `isStopped` is set when another app takes over the navigation, and lasts until the destination changes. */
  let navigation: { destinationId: string; isStopped?: boolean } | undefined;
  let lastAlertId = 0;

  /** Requests run in order once the template shows. A failure must not reach the store that caused the update. */
  function runRequest(request: (template: MapTemplate) => unknown): void {
    rootTemplate?.then(request).catch(logFailure);
  }

  function handleNavigationStop(): void {
    if (navigation) navigation.isStopped = true;
  }

  return {
    setActions(actions) {
      const headerActions = createHeaderActions(actions);
      if (rootTemplate) return runRequest((template) => template.setHeaderActions(headerActions));
      const template = new MapTemplate({ component, headerActions, onStopNavigation: handleNavigationStop });
      rootTemplate = template.setRootTemplate().then(() => template);
    },
    setGuidance: (guidance) =>
      runRequest((template) => {
        if (guidance?.destination.id !== navigation?.destinationId) {
          if (navigation && !navigation.isStopped) template.stopNavigation();
          if (guidance) template.startNavigation(createTripConfig(guidance));
          navigation = guidance && { destinationId: guidance.destination.id };
        }
        if (!guidance || navigation?.isStopped) return;
        template.updateTravelEstimates([createDestinationPoint(guidance)]);
        template.updateManeuvers(createManeuver(guidance));
      }),
    showAlert({ title, message, ...actions }) {
      const id = (lastAlertId += 1);
      const texts = { title: { text: title }, subtitle: { text: message } };
      runRequest((template) =>
        template.showAlert({ ...texts, ...actions, id, durationMs: ALERT_DURATION_MS, priority: 'high' }),
      );
      return () => runRequest((template) => template.dismissAlert(id));
    },
  };
}

export const headUnitService: HeadUnitService | undefined = {
  registerPresenter(Surface, startPresenter) {
    function InsetSurface(): ReactNode {
      return createElement(Surface, { insets: useSafeAreaInsets() });
    }
    // The config plugin adds the font to the native projects.
    setIconFont('Feather', Feather.glyphMap as Record<string, number>);
    let stopPresenter: (() => void) | undefined;
    HybridAutoPlay.addListener('didConnect', () => {
      stopPresenter?.();
      stopPresenter = startPresenter(createDisplay(InsetSurface));
    });
    HybridAutoPlay.addListener('didDisconnect', () => {
      stopPresenter?.();
      stopPresenter = undefined;
    });
  },
};
