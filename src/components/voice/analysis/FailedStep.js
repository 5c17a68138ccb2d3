import { useTranslation } from 'react-i18next';

import { useSubmitRecording } from '../../../api/voice';
import { Button, ErrorNotice, Notice, Screen } from '../../ui';
import { KeepCurrentButton, NewcomerExitButton } from '../ExitButtons';
import { FlowHeader } from '../FlowHeader';
import { IconList } from '../IconList';
import { StepIntro } from '../StepIntro';
import { VoicePlayer } from '../VoicePlayer';

const TIP_ICONS = { quiet: 'volume-mute', close: 'phone-portrait', topics: 'heart' };

/** Says why the analysis of `recording` failed, and what to do next. */
export function FailedStep({ recording, onRerecord, onPickKeywords }) {
  const { t } = useTranslation('voice');
  const resubmission = useSubmitRecording();
  const isUnavailable = recording.failureReason === 'unavailable';
  const { canPickKeywords } = recording;
  const tips = Object.entries(TIP_ICONS).map(([name, icon]) => ({
    icon,
    text: t(`failed.tips.${name}`),
  }));

  const footer = isUnavailable ? (
    <Button
      label={t('common:actions.retry')}
      icon="refresh"
      requiresConnection
      isLoading={resubmission.isPending}
      onPress={() => resubmission.mutate(async () => recording.audio.id)}
    />
  ) : (
    <Button label={t('rerecord')} icon="mic" onPress={onRerecord} />
  );

  return (
    <Screen scroll header={<FlowHeader step="voice" />} footer={footer}>
      <ErrorNotice error={resubmission.error} />
      <StepIntro
        icon={isUnavailable ? 'hourglass-outline' : 'ear-outline'}
        title={t(isUnavailable ? 'failed.unavailableTitle' : 'failed.title')}
        message={t(`failed.reasons.${recording.failureReason}`)}
      />
      {canPickKeywords && (
        <Notice
          icon="bulb"
          message={t('failed.pickMessage')}
          action={{ label: t('failed.pick'), onPress: onPickKeywords }}
        />
      )}
      {!isUnavailable && !canPickKeywords && <IconList items={tips} />}
      <VoicePlayer audio={recording.audio} label={t('player.playOwn')} />
      {isUnavailable && <Button label={t('rerecord')} variant="surface" onPress={onRerecord} />}
      <KeepCurrentButton />
      <NewcomerExitButton />
    </Screen>
  );
}
