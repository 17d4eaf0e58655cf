import { type Coordinates, type ForecastHour, formatSpeed, formatTemperature, joinMetadata } from '@waypact/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useForecast } from '@/api/weather';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Skeleton } from '@/components/states';
import { useCurrentTime } from '@/components/use-current-time';
import { usePreference } from '@/platform/preferences';
import { SIZE } from '@/theme/tokens';

/** By the highest WMO weather code that each entry covers. */
const CONDITIONS: { maxCode: number; label: string; icon: IconName }[] = [
  { maxCode: 1, label: 'Clear', icon: 'sun' },
  { maxCode: 2, label: 'Partly cloudy', icon: 'cloud' },
  { maxCode: 3, label: 'Overcast', icon: 'cloud' },
  { maxCode: 49, label: 'Fog', icon: 'align-center' },
  { maxCode: 55, label: 'Drizzle', icon: 'cloud-drizzle' },
  { maxCode: 59, label: 'Freezing drizzle', icon: 'cloud-drizzle' },
  { maxCode: 65, label: 'Rain', icon: 'cloud-rain' },
  { maxCode: 69, label: 'Freezing rain', icon: 'cloud-rain' },
  { maxCode: 79, label: 'Snow', icon: 'cloud-snow' },
  { maxCode: 84, label: 'Showers', icon: 'cloud-rain' },
  { maxCode: 89, label: 'Snow showers', icon: 'cloud-snow' },
  { maxCode: Infinity, label: 'Thunderstorm', icon: 'cloud-lightning' },
];
const DAYTIME_HOURS = { start: 6, end: 20 };
const LATER_HOUR_INDEXES = [2, 4, 6, 8];
const HOUR_MS = 3_600_000;
const FORECAST_HEIGHT = 116;
const MIN_CARD_WIDTH = 280;
const MIN_MESSAGE_WIDTH = 160;

function getCondition({ weatherCode, time }: ForecastHour): (typeof CONDITIONS)[number] {
  const condition = CONDITIONS.find(({ maxCode }) => weatherCode <= maxCode)!;
  const localHour = new Date(time).getHours();
  const isNight = localHour < DAYTIME_HOURS.start || localHour >= DAYTIME_HOURS.end;
  return isNight && condition.icon === 'sun' ? { ...condition, icon: 'moon' } : condition;
}

export function ForecastMessage({
  icon,
  message,
  action,
}: {
  icon: IconName;
  message: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <Row gap={12} canWrap style={styles.message}>
      <Icon name={icon} color="textSecondary" />
      <Column style={styles.messageText}>
        <AppText color="textSecondary">{message}</AppText>
      </Column>
      {action}
    </Row>
  );
}

export function ForecastDetails({ coordinates }: { coordinates: Coordinates }): ReactNode {
  const [units] = usePreference('units');
  const { data, isPending, isFetching, refetch } = useForecast(coordinates);
  const currentTime = useCurrentTime(60_000);
  // A forecast that could not be refreshed begins with hours that have passed.
  const hours = data?.hours.filter(({ time }) => Date.parse(time) + HOUR_MS > currentTime) ?? [];
  const [currentHour] = hours;
  if (isPending) return <Skeleton rowCount={1} rowHeight={FORECAST_HEIGHT} />;
  if (!currentHour) {
    const retryButton = <Button label="Retry" variant="text" isBusy={isFetching} onPress={refetch} />;
    return <ForecastMessage icon="cloud-off" message="Forecast unavailable" action={retryButton} />;
  }

  const { temperatureC, windSpeedKmh, precipitationProbability } = currentHour;
  const condition = getCondition(currentHour);
  return (
    <>
      <Row gap={12}>
        <Icon name={condition.icon} size={32} color="primary" />
        <Column isFlexible>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
            {condition.label}
          </AppText>
          <AppText variant="caption">
            {joinMetadata(
              `Wind ${formatSpeed(windSpeedKmh / 3.6, units)}`,
              precipitationProbability !== null &&
                `${temperatureC > 0 ? 'Rain' : 'Snow'} ${Math.round(precipitationProbability)}%`,
            )}
          </AppText>
        </Column>
        <AppText variant="title" maxFontSizeMultiplier={1.2}>
          {formatTemperature(temperatureC, units)}
        </AppText>
      </Row>
      <Row>
        {LATER_HOUR_INDEXES.flatMap((index) => hours[index] ?? []).map((hour) => {
          const timeLabel = new Date(hour.time).toLocaleTimeString(undefined, { hour: 'numeric' });
          const temperatureLabel = formatTemperature(hour.temperatureC, units);
          const { label, icon } = getCondition(hour);
          return (
            <Column
              key={hour.time}
              accessible
              role="img"
              aria-label={`${timeLabel}: ${label}, ${temperatureLabel}`}
              gap={4}
              isFlexible
              style={styles.hour}
            >
              <AppText variant="caption" isCentered maxFontSizeMultiplier={1.4}>
                {timeLabel}
              </AppText>
              <Icon name={icon} size={16} color="textSecondary" />
              <AppText variant="label" maxFontSizeMultiplier={1.4}>
                {temperatureLabel}
              </AppText>
            </Column>
          );
        })}
      </Row>
    </>
  );
}

export function ForecastCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText role="heading" aria-level={2} variant="overline" numberOfLines={2}>
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_CARD_WIDTH, alignSelf: 'stretch' },
  message: { minHeight: SIZE.touchTarget, justifyContent: 'flex-end' },
  messageText: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH },
  hour: { alignItems: 'center' },
});
