import { useTranslation } from 'react-i18next';

import { signOut } from '../../api/auth';
import { useMeQuery } from '../../api/me';
import { useSession } from '../../stores/session';
import { Button, Notice, Row, RowGroup, Screen, TabHeader, Text } from '../ui';
import { ContactCard } from './ContactCard';

export function SuspendedScreen({ navigation }) {
  const { t } = useTranslation('safety');
  const me = useMeQuery().data;
  const refusalReason = useSession((session) => session.suspensionReason);
  // A suspension ends every session; only one that began afterwards can still use the account.
  const hasSession = me?.status === 'suspended';

  return (
    <Screen scroll header={<TabHeader title={t('suspended.title')} />}>
      <Notice
        tone="warning"
        title={t('suspended.reason')}
        message={hasSession ? me.suspensionReason : refusalReason}
      />
      <Text>{t('suspended.message')}</Text>
      <ContactCard buttonVariant="primary" />
      <RowGroup>
        <Row
          icon="document-text-outline"
          label={t('legal:terms.title')}
          onPress={() => navigation.navigate('LegalDocument', { document: 'terms' })}
        />
        {hasSession && (
          <Row
            icon="trash-outline"
            label={t('settings:deletion.title')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </RowGroup>
      {me && !hasSession && <Text color="textMuted">{t('suspended.deletionHint')}</Text>}
      <Button label={t('common:actions.signOut')} variant="surface" onPress={signOut} />
    </Screen>
  );
}
