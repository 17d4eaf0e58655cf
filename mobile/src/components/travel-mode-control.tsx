import type { TravelMode } from '@waypact/core';
import type { ReactNode } from 'react';

import { usePreference } from '@/platform/preferences';

import { type Choice, SegmentedControl } from './choices';

const MODE_CHOICES: Choice<TravelMode>[] = [
  { value: 'drive', label: 'Drive' },
  { value: 'walk', label: 'Walk' },
];

/** Switches the device's travel mode, which every route uses. */
export function TravelModeControl(): ReactNode {
  const [mode, setMode] = usePreference('travelMode');
  return <SegmentedControl label="Travel mode" choices={MODE_CHOICES} value={mode} onChange={setMode} />;
}
