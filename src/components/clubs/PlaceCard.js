import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/adapters';
import { illustrations } from '../../theme';
import { Card, Photo, Row } from '../ui';
import { MapModal, STREET_SPAN } from './MapModal';

/** A place's name above a map of its `pin`, or above a picture without a pin or without maps. */
export function PlaceCard({ name, description, pin }) {
  const { t } = useTranslation('clubs');
  const { PlaceMap } = useAdapters();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const hasMap = Boolean(PlaceMap && pin);
  return (
    <>
      <Card isFlush onPress={hasMap ? () => setIsMapOpen(true) : undefined}>
        <Row
          icon="location"
          label={name}
          description={description}
          value={hasMap ? t('map.enlarge') : undefined}
          style={styles.row}
        />
        {hasMap ? (
          <MapPreview pin={pin} />
        ) : (
          <Photo fallback={illustrations.village} style={styles.picture} />
        )}
      </Card>
      {isMapOpen && <MapModal title={name} pin={pin} onClose={() => setIsMapOpen(false)} />}
    </>
  );
}

/** A still map. Render it only where the `PlaceMap` adapter exists. */
export function MapPreview({ pin }) {
  const { PlaceMap } = useAdapters();
  return (
    <View aria-hidden style={styles.map}>
      <PlaceMap hasPin center={pin} spanDegrees={STREET_SPAN} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 170, pointerEvents: 'none' },
  picture: { height: 110 },
  row: { paddingHorizontal: 18 },
});
