import type { Coordinates, Maneuver, UnitSystem } from '@waypact/core';
import type { ComponentType } from 'react';

export interface HeadUnitAction {
  title: string;
  onPress(): void;
}

/** The way to one destination. */
export interface HeadUnitGuidance {
  destination: Coordinates & { id: string; name: string };
  origin: Coordinates;
  remainingDistanceM: number;
  remainingDurationSec: number;
  units: UnitSystem;
  instruction: string;
  /** Without it, `instruction` shows as a message. `iconName` is a Feather glyph. */
  turn?: { maneuver: Maneuver; iconName: string; distanceM: number };
}

export interface HeadUnitAlert {
  title: string;
  message: string;
  primaryAction: HeadUnitAction;
  secondaryAction?: HeadUnitAction;
}

/** The map template of one connection to CarPlay or Android Auto. */
export interface HeadUnitDisplay {
  setActions(actions: [HeadUnitAction, HeadUnitAction]): void;
  /** Undefined ends the navigation session. */
  setGuidance(guidance: HeadUnitGuidance | undefined): void;
  /** Replaces the visible alert. Returns a function that dismisses it; it also times out. */
  showAlert(alert: HeadUnitAlert): () => void;
}

export interface HeadUnitSurfaceProps {
  /** The edges that the head unit's own controls cover. */
  insets: { top: number; right: number; bottom: number; left: number };
}

export interface HeadUnitService {
  /** Calls `startPresenter` on each connection, and the function that it returns on disconnection. */
  registerPresenter(
    Surface: ComponentType<HeadUnitSurfaceProps>,
    startPresenter: (display: HeadUnitDisplay) => () => void,
  ): void;
}
