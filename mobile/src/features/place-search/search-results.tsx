import { computeDistanceM, type Coordinates, formatDistance, joinMetadata, type Place } from '@waypact/core';
import { Fragment, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Divider } from '@/components/divider';
import type { IconName } from '@/components/icon';
import { IconDisc } from '@/components/icon-disc';
import { ListRow } from '@/components/list';
import { ErrorNotice } from '@/components/states';
import { usePreference } from '@/platform/preferences';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SPACE } from '@/theme/tokens';

import { formatCategory, getCategoryIcon } from './place-text';
import { MIN_SEARCH_LENGTH, type Search } from './use-search';

const EMPTY_ROW_BY_STATUS = {
  offline: {
    icon: 'wifi-off',
    label: 'Search needs internet',
    description: 'You can still drop a pin on the map.',
  },
  'too-short': {
    icon: 'search',
    label: `Type at least ${MIN_SEARCH_LENGTH} characters`,
    description: 'A place, an address or coordinates',
  },
  loading: { icon: 'search', label: 'Searching…' },
  loaded: { icon: 'search', label: 'No places found', description: 'Check the spelling, or try a place nearby.' },
} satisfies Record<string, { icon: IconName; label: string; description?: string }>;

interface SearchResultsProps {
  search: Search;
  /** Distances are measured from here. */
  origin: Coordinates | undefined;
  onSelect(place: Place): void;
}

export function SearchResults({ search, origin, onSelect }: SearchResultsProps): ReactNode {
  const styles = useStyles();
  const [units] = usePreference('units');
  const { status, places, error, refetch } = search;

  if (status === 'failed') {
    const messages = { map_data_missing: "Search isn't available yet, because no map has been set up." };
    return <ErrorNotice error={error} messages={messages} onRetry={refetch} />;
  }
  return (
    <View style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.rows}>
        {places.length === 0 && (
          <View role="status">
            <ListRow {...EMPTY_ROW_BY_STATUS[status]} />
          </View>
        )}
        {places.map((place, index) => (
          <Fragment key={`${place.name}/${place.lat}/${place.lon}/${place.category}`}>
            {index > 0 && <Divider />}
            <ListRow
              label={place.name}
              description={joinMetadata(
                ...[formatCategory(place.category), place.locality].filter((text) => text !== place.name),
              )}
              leading={<IconDisc icon={getCategoryIcon(place.category)} size={36} />}
              trailing={
                origin && <AppText variant="caption">{formatDistance(computeDistanceM(origin, place), units)}</AppText>
              }
              onPress={() => onSelect(place)}
            />
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderRadius: RADIUS.hero,
    backgroundColor: colors.surface,
    boxShadow: colors.floatingShadow,
  },
  rows: { paddingHorizontal: SPACE[16], paddingVertical: SPACE[4] },
}));
