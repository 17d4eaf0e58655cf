import { type Coordinates, formatCoordinates } from '@waypact/core';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { useAddress } from '@/api/places';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { LocationPicker } from '@/features/location-picker/location-picker';
import type { CheckpointEdits } from '@/sync/checkpoint-forms/checkpoint-edits';
import { createThemedStyles } from '@/theme/styles';
import { RADIUS, SIZE, SPACE } from '@/theme/tokens';

import { FieldConflictNotice } from './field-conflict-notice';

/** At the default text size. With less, the button wraps below the address. */
const MIN_ADDRESS_WIDTH = 110;

interface LocationFieldProps {
  control: Control<CheckpointEdits>;
  planValue: Coordinates;
  initialPlanValue: Coordinates;
  isReadOnly: boolean;
}

export function LocationField({ control, planValue, initialPlanValue, isReadOnly }: LocationFieldProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value, onChange } = useController({ control, name: 'location' }).field;
  const coordinates = value ?? planValue;
  const { data: address } = useAddress(coordinates, true);
  return (
    <Column gap={8}>
      <AppText variant="label">Location</AppText>
      <Row gap={8} canWrap style={styles.field}>
        <Icon name="map-pin" size={18} color="primary" />
        <Column isFlexible style={{ minWidth: MIN_ADDRESS_WIDTH * Math.min(fontScale, 2) }}>
          {address ? <AppText>{address}</AppText> : null}
          <AppText selectable variant={address ? 'secondary' : 'body'}>
            {formatCoordinates(coordinates)}
          </AppText>
        </Column>
        {!isReadOnly && (
          <Button label="Change" aria-label="Change location" variant="text" onPress={() => setIsPickerOpen(true)} />
        )}
      </Row>
      <FieldConflictNotice
        fieldName="location"
        planValue={formatCoordinates(planValue)}
        initialPlanValue={formatCoordinates(initialPlanValue)}
        editedValue={value && formatCoordinates(value)}
        onRevert={() => onChange(null)}
      />
      {isPickerOpen && !isReadOnly && (
        <LocationPicker
          initialCoordinates={coordinates}
          onSelect={({ lat, lon }) => {
            setIsPickerOpen(false);
            onChange({ lat, lon });
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: SIZE.control,
    paddingLeft: SPACE[16],
    paddingRight: SPACE[8],
    paddingVertical: SPACE[8],
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
