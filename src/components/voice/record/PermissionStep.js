import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../../context/adapters';
import { Badge, Button, Card, Inline, Screen, Text } from '../../ui';
import { NewcomerExitButton } from '../ExitButtons';
import { FlowHeader } from '../FlowHeader';
import { StepIntro } from '../StepIntro';

function SettingsInstructions() {
  const { t } = useTranslation('voice');
  return (
    <Card>
      {t('permission.steps', { returnObjects: true }).map((step, index) => (
        <Inline key={step} gap="md">
          <Badge count={index + 1} tone="primary" />
          <Text style={styles.step}>{step}</Text>
        </Inline>
      ))}
    </Card>
  );
}

/** Explains a denied microphone. `permission` is the result of `useMicrophonePermission`. */
export function PermissionStep({ permission, onBack }) {
  const { t } = useTranslation('voice');
  const { openSettings } = useAdapters();
  const settingsButton = (
    <Button
      label={t('common:actions.openSettings')}
      icon="settings-outline"
      variant={permission.canAskAgain ? 'secondary' : 'primary'}
      onPress={openSettings}
    />
  );
  const footer = permission.canAskAgain ? (
    <Button label={t('permission.askAgain')} icon="mic" onPress={permission.request} />
  ) : (
    settingsButton
  );
  return (
    <Screen scroll header={<FlowHeader step="voice" onBack={onBack} />} footer={footer}>
      <StepIntro icon="mic-off" title={t('permission.title')} message={t('permission.message')} />
      {permission.canAskAgain ? settingsButton : <SettingsInstructions />}
      <NewcomerExitButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
});
