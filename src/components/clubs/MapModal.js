import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/adapters';
import { spacing } from '../../theme';
import { Button, FullScreenModal, Inline, Text } from '../ui';

/** Degrees across the map, nearest first. */
const ZOOM_SPANS = [0.002, 0.004, 0.008, 0.02, 0.06, 0.2, 0.8, 4];
export const STREET_SPAN = ZOOM_SPANS[2];

/**
 * A full-screen map that opens at `pin`, or at `center` without one. With `onConfirm(pin)` a tap
 * places the pin and moves the map to it, so that nothing needs a drag or a long press.
 */
export function MapModal({ title, pin: initialPin, center, onConfirm, onClose }) {
  const { t } = useTranslation('clubs');
  const { PlaceMap } = useAdapters();
  const [pin, setPin] = useState(initialPin);
  const [zoomIndex, setZoomIndex] = useState(ZOOM_SPANS.indexOf(STREET_SPAN));

  const footer = onConfirm ? (
    <Button label={t('map.confirm')} disabled={!pin} onPress={() => onConfirm(pin)} />
  ) : (
    <Button label={t('common:actions.close')} onPress={onClose} />
  );

  return (
    <FullScreenModal title={title} footer={footer} onClose={onClose}>
      {onConfirm && (
        <Text aria-live="polite" align="center" color="textMuted" style={styles.hint}>
          {t(pin ? 'map.moveHint' : 'map.placeHint')}
        </Text>
      )}
      <View style={styles.map}>
        <PlaceMap
          isInteractive
          center={pin ?? center}
          spanDegrees={ZOOM_SPANS[zoomIndex]}
          hasPin={Boolean(pin)}
          onPress={onConfirm && setPin}
        />
        <Inline style={styles.zoom}>
          <Button
            label={t('map.zoomOut')}
            icon="remove"
            variant="surface"
            size="pill"
            disabled={zoomIndex === ZOOM_SPANS.length - 1}
            onPress={() => setZoomIndex(zoomIndex + 1)}
          />
          <Button
            label={t('map.zoomIn')}
            icon="add"
            variant="surface"
            size="pill"
            disabled={zoomIndex === 0}
            onPress={() => setZoomIndex(zoomIndex - 1)}
          />
        </Inline>
      </View>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  map: { flex: 1, overflow: 'hidden' },
  // At the top, clear of the map maker's logo and legal link.
  zoom: { position: 'absolute', top: spacing.md, right: spacing.md },
});
