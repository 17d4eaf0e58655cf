import { MAP_ATTRIBUTION } from '@waypact/core';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListGroup, ListRow } from '@/components/list';
import { Logo } from '@/components/logo';
import { Page } from '@/components/page';
import { Column, Row } from '@/components/stack';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function AboutScreen(): ReactNode {
  return (
    <Page title="About and safety" backHref="/settings">
      <Card>
        <Row gap={16}>
          <Logo size={56} />
          <Column isFlexible>
            <AppText variant="section">Waypact</AppText>
            <AppText variant="secondary">Version {Constants.expoConfig?.version}</AppText>
          </Column>
        </Row>
      </Card>
      <ListGroup title="Safety">
        <ListRow
          icon="alert-octagon"
          label="SOS never contacts emergency services"
          description="It alerts only your group, in the app. In an emergency, call your local emergency number."
        />
        <ListRow
          icon="wifi-off"
          label="Delivery is not guaranteed"
          description="Alerts and live positions depend on an internet connection and on each device's notification settings."
        />
        <ListRow
          icon="compass"
          label="Maps and GPS may be inaccurate"
          description="Always obey signs and local conditions."
        />
        <ListRow
          icon="download-cloud"
          label="Offline directions may be unavailable"
          description="Downloaded maps do not guarantee turn-by-turn driving navigation. Search and new routes need internet."
        />
      </ListGroup>
      <ListGroup title="Data sources">
        <ListRow
          label={MAP_ATTRIBUTION}
          description="Maps, places and routes · Open Database License"
          trailing={<Icon name="external-link" size={18} color="textSecondary" />}
          onPress={() => void openURL(OSM_COPYRIGHT_URL)}
        />
        <ListRow label="Natural Earth" description="World outline · Public domain" />
        <ListRow label="Open-Meteo" description="Weather forecasts · CC BY 4.0" />
      </ListGroup>
    </Page>
  );
}
