import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAdapters } from '../../context/adapters';
import { MapModal } from '../clubs/MapModal';
import { MapPreview } from '../clubs/PlaceCard';
import { Button, ButtonRow, Card, Stack } from '../ui';

/** The form's optional `pin`. The map opens at `center`. Without maps it can only be removed. */
export function PinField({ control, center }) {
  const { t } = useTranslation('meetups');
  const { PlaceMap } = useAdapters();
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { value: pin, onChange } = useController({ control, name: 'pin' }).field;
  const removeButton = pin && (
    <Button
      label={t('editor.removePin')}
      variant="surface"
      size="medium"
      onPress={() => onChange(null)}
    />
  );
  if (!PlaceMap) return removeButton;

  function openMap() {
    Keyboard.dismiss();
    setIsMapOpen(true);
  }

  function selectPin(newPin) {
    setIsMapOpen(false);
    onChange(newPin);
  }

  return (
    <Stack>
      {pin && (
        <Card isFlush>
          <MapPreview pin={pin} />
        </Card>
      )}
      <ButtonRow>
        <Button
          label={t(pin ? 'editor.movePin' : 'editor.placePin')}
          icon="map-outline"
          variant="secondary"
          size="medium"
          onPress={openMap}
        />
        {removeButton}
      </ButtonRow>
      {isMapOpen && (
        <MapModal
          title={t('editor.mapTitle')}
          pin={pin}
          center={center}
          onConfirm={selectPin}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </Stack>
  );
}
