import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSubmitRecording } from '../../../api/voice';
import { Button, ButtonRow, Card, ErrorNotice, IconTile, Inline, Screen, Text } from '../../ui';
import { KeepCurrentButton, NewcomerSignOutButton } from '../ExitButtons';
import { FlowHeader } from '../FlowHeader';
import { StepIntro } from '../StepIntro';
import { VoicePlayer } from '../VoicePlayer';

const TIP_ICONS = { quiet: 'volume-mute', close: 'phone-portrait', topics: 'heart' };

function TipsCard() {
  const { t } = useTranslation('voice');
  return (
    <Card>
      {Object.entries(TIP_ICONS).map(([name, icon]) => (
        <Inline key={name} gap="md">
          <IconTile icon={icon} size={40} />
          <Text style={styles.tip}>{t(`failed.tips.${name}`)}</Text>
        </Inline>
      ))}
    </Card>
  );
}

/** Says why the analysis of `recording` failed, and what to do next. */
export function FailedStep({ recording, onRerecord, onPickKeywords }) {
  const { t } = useTranslation('voice');
  const resubmission = useSubmitRecording();
  const isUnavailable = recording.failureReason === 'unavailable';

  const footer = (
    <ButtonRow>
      <Button
        label={t('rerecord')}
        icon={isUnavailable ? undefined : 'mic'}
        variant={isUnavailable ? 'surface' : 'primary'}
        onPress={onRerecord}
      />
      {isUnavailable && (
        <Button
          label={t('common:actions.retry')}
          requiresConnection
          isLoading={resubmission.isPending}
          onPress={() => resubmission.mutate(async () => recording.audio.id)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen scroll header={<FlowHeader step="voice" />} footer={footer}>
      <ErrorNotice error={resubmission.error} />
      <StepIntro
        icon={isUnavailable ? 'hourglass-outline' : 'ear-outline'}
        title={t(isUnavailable ? 'failed.unavailableTitle' : 'failed.title')}
        message={t(`failed.reasons.${recording.failureReason}`)}
      />
      {recording.canPickKeywords && (
        <Card>
          <Text>{t('failed.pickMessage')}</Text>
          <Button label={t('failed.pick')} variant="secondary" onPress={onPickKeywords} />
        </Card>
      )}
      {!isUnavailable && !recording.canPickKeywords && <TipsCard />}
      <VoicePlayer audio={recording.audio} label={t('player.playOwn')} />
      <KeepCurrentButton />
      <NewcomerSignOutButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tip: { flex: 1 },
});
