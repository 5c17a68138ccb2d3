import { useTranslation } from 'react-i18next';

import { useDeleteAccount, useMe } from '../../api/me';
import {
  Button,
  confirm,
  ErrorNotice,
  Header,
  Row,
  RowGroup,
  Screen,
  showToast,
  Text,
} from '../ui';

const CONSEQUENCE_ICONS = {
  profile: 'person-outline',
  matches: 'heart-outline',
  clubs: 'leaf-outline',
  posts: 'document-text-outline',
  remainder: 'time-outline',
};
const NEWCOMER_STATUSES = ['onboarding', 'analyzing'];
// A newcomer has no matches, clubs or posts yet.
const NEWCOMER_CONSEQUENCE_ICONS = { signUp: 'person-outline', remainder: 'time-outline' };

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const deleteAccount = useDeleteAccount({ onDeleted: () => showToast(t('deletion.done')) });
  const isNewcomer = NEWCOMER_STATUSES.includes(useMe()?.status);
  const icons = isNewcomer ? NEWCOMER_CONSEQUENCE_ICONS : CONSEQUENCE_ICONS;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  const footer = (
    <>
      <ErrorNotice error={deleteAccount.error} />
      <Button
        label={t('deletion.action')}
        variant="danger"
        requiresConnection
        isLoading={deleteAccount.isPending}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen scroll header={<Header title={t('deletion.title')} />} footer={footer}>
      <Text role="heading" variant="heading">
        {t('deletion.heading')}
      </Text>
      <RowGroup>
        {Object.entries(icons).map(([name, icon]) => (
          <Row key={name} icon={icon} label={t(`deletion.consequences.${name}`)} />
        ))}
      </RowGroup>
    </Screen>
  );
}
