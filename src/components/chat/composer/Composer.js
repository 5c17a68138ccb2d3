import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { enqueueMessage } from '../../../realtime/outbox';
import { colors, radii, sizes, spacing } from '../../../theme';
import { pickPhotos } from '../../../utils/photos';
import { Button, Inline, showErrorToast, Stack } from '../../ui';
import { RecordingTimer } from '../../voice/RecordingTimer';
import { LiveWaveform } from '../../voice/Waveform';
import { useVoiceMessage } from '../hooks/useVoiceMessage';
import { TextComposer } from './TextComposer';

const MAX_PHOTO_COUNT = 5;
const MIN_WIDTH_FOR_FULL_LABEL = 360;

async function sendPhotos(channelId) {
  try {
    for (const { uri, width, height } of await pickPhotos({ limit: MAX_PHOTO_COUNT })) {
      enqueueMessage({ channelId, kind: 'photo', photo: { uri, width, height } });
    }
  } catch (error) {
    showErrorToast(error);
  }
}

/** Memoized, so that an incoming message never renders the text box during Hangul composition. */
export const Composer = memo(function Composer({ ref, channelId }) {
  const { t } = useTranslation('chat');
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { isRecording, isHeld, meter, cancel, pressHandlers } = useVoiceMessage(channelId);
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_FULL_LABEL;
  const idleLabel = t(isNarrow ? 'voice.startShort' : 'voice.start');
  const recordingLabel = t(isHeld ? 'voice.release' : 'voice.send');

  return (
    <Stack gap="sm">
      {isRecording ? (
        <Inline gap="md" style={styles.recording}>
          <RecordingTimer meter={meter} variant="subheading" color="primaryText" />
          <LiveWaveform meter={meter} style={styles.grow} />
        </Inline>
      ) : (
        <TextComposer ref={ref} channelId={channelId} />
      )}
      {/* The keyboard leaves a small phone no room for both this row and the messages. */}
      {(isRecording || !isKeyboardVisible) && (
        <Inline style={styles.buttons}>
          {isRecording ? (
            <Button
              label={t('common:actions.cancel')}
              variant="neutral"
              size="medium"
              onPress={cancel}
              style={styles.sideButton}
            />
          ) : (
            <Button
              label={t('composer.photo')}
              icon="image"
              variant="secondary"
              size="medium"
              requiresConnection
              onPress={() => sendPhotos(channelId)}
              style={styles.sideButton}
            />
          )}
          <Button
            label={isRecording ? recordingLabel : idleLabel}
            icon={isRecording ? undefined : 'mic'}
            variant={isRecording ? 'primary' : 'secondary'}
            size="medium"
            requiresConnection={!isRecording}
            style={styles.grow}
            {...pressHandlers}
          />
        </Inline>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  recording: {
    minHeight: sizes.target,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.full,
    backgroundColor: colors.primarySoft,
  },
  buttons: { alignItems: 'stretch' },
  sideButton: { minWidth: 112 },
  grow: { flex: 1 },
});
