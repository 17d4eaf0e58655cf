import type { TravelMode } from '@waypact/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/auth/hooks';
import { TripViewModel, type TripViewState } from '@/sync/group-trips/trip-view-model';

/** Runs a view model while the calling screen has the focus. */
export function useTripViewModel(planId: string, mode: TravelMode): [TripViewState, TripViewModel] {
  const account = useAccount();
  const isFocused = useIsFocused();
  const viewModel = useMemo(() => new TripViewModel(account, planId, mode), [account, planId, mode]);
  useEffect(() => (isFocused ? viewModel.startGuidance() : undefined), [viewModel, isFocused]);
  return [useStore(viewModel.store), viewModel];
}
