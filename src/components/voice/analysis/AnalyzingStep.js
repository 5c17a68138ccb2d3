import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useVoiceState } from '../../../api/voice';
import { colors, spacing } from '../../../theme';
import { Card, Icon, Inline, Notice, Screen, Text } from '../../ui';
import { NewcomerExitButton } from '../ExitButtons';
import { FlowHeader } from '../FlowHeader';
import { StepIntro } from '../StepIntro';
import { ListeningBars } from './ListeningBars';

const STAGES = ['queued', 'detecting_speech', 'transcribing', 'extracting_keywords'];
const POLL_INTERVAL_MS = 250;
const SLOW_POLL_INTERVAL_MS = 2000;
const SLOW_AFTER_MS = 20_000;

function StageRow({ stage, status }) {
  const { t } = useTranslation('voice');
  const label = t(`analyzing.stages.${stage}`);
  const isDone = status === 'done';
  return (
    <Inline
      accessible
      role="listitem"
      aria-label={`${label}, ${t(`analyzing.statuses.${status}`)}`}
      gap="md"
    >
      <View style={styles.mark}>
        {status === 'current' ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon
            name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
            size={30}
            color={isDone ? 'success' : 'outline'}
          />
        )}
      </View>
      <Text
        variant="bodyLarge"
        weight={status === 'current' ? 'extraBold' : 'medium'}
        color={{ done: 'text', current: 'primaryText', waiting: 'textMuted' }[status]}
        style={styles.label}
      >
        {label}
      </Text>
    </Inline>
  );
}

/** Shows the `stage` that the worker reports, and polls until the analysis ends. */
export function AnalyzingStep({ stage }) {
  const { t } = useTranslation('voice');
  const [isSlow, setIsSlow] = useState(false);
  useVoiceState({ refetchInterval: isSlow ? SLOW_POLL_INTERVAL_MS : POLL_INTERVAL_MS });

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  function getStatus(name) {
    if (name === stage) return 'current';
    return STAGES.indexOf(name) < STAGES.indexOf(stage) ? 'done' : 'waiting';
  }

  return (
    <Screen scroll header={<FlowHeader step="keywords" />}>
      <StepIntro title={t('analyzing.title')} message={t('analyzing.message')}>
        <ListeningBars />
      </StepIntro>
      <Card role="list" style={styles.stages}>
        {STAGES.map((name) => (
          <StageRow key={name} stage={name} status={getStatus(name)} />
        ))}
      </Card>
      {isSlow && <Notice icon="time" message={t('analyzing.slow')} />}
      {isSlow && <NewcomerExitButton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stages: { gap: spacing.lg, paddingVertical: spacing.xl },
  mark: { alignItems: 'center', justifyContent: 'center', width: 32, height: 32 },
  label: { flex: 1 },
});
