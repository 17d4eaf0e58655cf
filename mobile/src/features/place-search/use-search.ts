import type { Coordinates, Place } from '@waypact/core';
import { useEffect, useState } from 'react';

import { hasErrorCode } from '@/api/client';
import { usePlaceSearch } from '@/api/places';
import { useIsOffline } from '@/auth/hooks';

export const MIN_SEARCH_LENGTH = 3;
const DEBOUNCE_DELAY_MS = 300;

export interface Search {
  status: 'offline' | 'too-short' | 'loading' | 'failed' | 'loaded';
  /** While `loading`, the results for the previous text. */
  places: Place[];
  error: unknown;
  refetch(): unknown;
}

/** Searches for `text` once the user has stopped typing. */
export function useSearch(text: string, origin: Coordinates | undefined): Search {
  const isOffline = useIsOffline();
  const queryText = text.trim().length >= MIN_SEARCH_LENGTH ? text.trim() : '';
  const [debouncedText, setDebouncedText] = useState('');
  const { data: places = [], error, isFetching, isPlaceholderData, refetch } = usePlaceSearch(debouncedText, origin);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(queryText), queryText ? DEBOUNCE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [queryText]);

  function getStatus(): Search['status'] {
    const isSettled = queryText !== '' && queryText === debouncedText && !isFetching && !isPlaceholderData;
    // The request is sent while offline too, in case only the socket is blocked.
    if (isSettled && !error) return 'loaded';
    if (isOffline || (queryText && hasErrorCode(error, 'unreachable'))) return 'offline';
    if (!queryText) return 'too-short';
    return isSettled ? 'failed' : 'loading';
  }

  const status = getStatus();
  return { status, places: status === 'loaded' || status === 'loading' ? places : [], error, refetch };
}
