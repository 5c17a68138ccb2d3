import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { formatDuration } from '../../../utils/dates';
import { limits } from '../../../utils/limits';
import {
  Button,
  ButtonRow,
  Card,
  confirm,
  ErrorNotice,
  Inline,
  Notice,
  ProgressBar,
  Screen,
  Stack,
  Text,
  useAnnouncement,
  useIsShortScreen,
} from '../../ui';
import { FlowHeader } from '../FlowHeader';
import { usePlayer } from '../hooks/usePlayer';
import { useRecordingUpload } from '../hooks/useRecordingUpload';
import { StepTitle } from '../StepTitle';
import { Waveform } from '../Waveform';

const { minSeconds } = limits.voice;

function RecordingCard({ recording }) {
  const { t } = useTranslation('voice');
  const isShortScreen = useIsShortScreen();
  const player = usePlayer(recording);
  return (
    <Card style={!isShortScreen && styles.tallCard}>
      <Text variant="display" align="center" isScalable={false} style={styles.time}>
        {formatDuration(player.displayedSeconds)}
      </Text>
      <Waveform
        peaks={recording.peaks}
        progress={player.progress}
        height={isShortScreen ? 40 : 88}
        barWidth={5}
      />
      <Button
        label={t(player.isActive ? 'player.pause' : 'player.playOwn')}
        icon={player.isActive ? 'pause' : 'play'}
        variant="secondary"
        onPress={player.toggle}
      />
    </Card>
  );
}

function UploadProgress({ upload }) {
  const { t } = useTranslation('voice');
  const label = t('preview.sending', { percent: Math.round(upload.progress * 100) });
  return (
    <Stack gap="xs">
      <Inline>
        <Text variant="label" style={styles.fill}>
          {label}
        </Text>
        <Button
          label={t('common:actions.cancel')}
          variant="plain"
          size="pill"
          disabled={upload.progress >= 1}
          onPress={upload.cancel}
        />
      </Inline>
      <ProgressBar progress={upload.progress} label={label} />
    </Stack>
  );
}

/** Plays the local `recording` back and submits it. */
export function PlaybackStep({ recording, onRerecord, onSubmitted }) {
  const { t } = useTranslation('voice');
  const upload = useRecordingUpload({ uri: recording.uri, onSubmitted });
  const isTooShort = recording.durationSec < minSeconds;
  const title = t(isTooShort ? 'preview.shortTitle' : 'preview.title');
  useAnnouncement(title);

  async function confirmRerecording() {
    const isConfirmed =
      isTooShort ||
      (await confirm({
        title: t('preview.replaceDialog.title'),
        message: t('preview.replaceDialog.message'),
        confirmLabel: t('rerecord'),
        isDestructive: true,
      }));
    if (isConfirmed) onRerecord();
  }

  const actions = (
    <ButtonRow>
      <Button
        label={t('rerecord')}
        variant={isTooShort ? 'primary' : 'surface'}
        onPress={confirmRerecording}
      />
      <Button
        label={t('preview.submit')}
        disabled={isTooShort}
        requiresConnection
        onPress={upload.submit}
      />
    </ButtonRow>
  );

  return (
    <Screen
      scroll
      header={<FlowHeader step="voice" />}
      footer={upload.isPending ? <UploadProgress upload={upload} /> : actions}
    >
      <StepTitle title={title} />
      <ErrorNotice error={upload.error} title={t('preview.kept')} />
      {isTooShort && <Notice tone="warning" message={t('preview.tooShort', { minSeconds })} />}
      {recording.endReason !== 'stopped' && (
        <Notice message={t(`preview.${recording.endReason}`)} />
      )}
      <RecordingCard recording={recording} />
      {!isTooShort && !upload.isPending && !upload.error && (
        <Text color="textMuted" align="center">
          {t('preview.message')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tallCard: { gap: spacing.gutter, paddingTop: spacing.xl },
  time: { fontVariant: ['tabular-nums'] },
  fill: { flex: 1 },
});
