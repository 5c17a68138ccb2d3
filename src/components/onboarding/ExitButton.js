import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../api/auth';
import { Button, showActionMenu } from '../ui';

/** Offers sign-out and account deletion on a screen from which My cannot be reached. */
export function ExitButton({ label }) {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();

  function showExitMenu() {
    showActionMenu({
      title: t('exit.title'),
      message: t('exit.message'),
      actions: [
        { label: t('common:actions.signOut'), icon: 'log-out-outline', onPress: signOut },
        {
          label: t('settings:deletion.title'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ],
    });
  }

  return (
    <Button
      label={label ?? t('exit.open')}
      variant="mutedPlain"
      size="medium"
      onPress={showExitMenu}
    />
  );
}
