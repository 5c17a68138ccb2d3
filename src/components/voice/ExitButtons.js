import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMe } from '../../api/me';
import { useDiscardRecording } from '../../api/voice';
import { ExitButton } from '../onboarding/ExitButton';
import { Button, confirm, showErrorToast } from '../ui';

/** Lets an active member drop a submitted recording and keep the live profile. */
export function KeepCurrentButton() {
  const { t } = useTranslation('voice');
  const navigation = useNavigation();
  const discard = useDiscardRecording();
  if (useMe().status !== 'active') return null;

  async function discardRecording() {
    const isConfirmed = await confirm({
      title: t('discardDialog.title'),
      message: t('discardDialog.message'),
      confirmLabel: t('discardDialog.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) discard.mutateAsync().then(() => navigation.goBack(), showErrorToast);
  }

  return (
    <Button
      label={t('keepCurrent')}
      variant="plain"
      size="medium"
      requiresConnection
      isLoading={discard.isPending}
      onPress={discardRecording}
    />
  );
}

/** Sign-out and account deletion for a newcomer, who has no My tab yet. It ends the screen. */
export function NewcomerExitButton() {
  return useMe().status === 'active' ? null : (
    <View style={styles.bottom}>
      <ExitButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: { marginTop: 'auto' },
});
