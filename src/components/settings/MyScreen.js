import { useTranslation } from 'react-i18next';

import { signOut } from '../../api/auth';
import { useBlocks } from '../../api/blocks';
import { useMe } from '../../api/me';
import { getItems } from '../../api/paging';
import { usePreferences } from '../../stores/preferences';
import { NoticesButton } from '../notices/NoticesButton';
import { confirm, Row, RowGroup, Screen, TabHeader } from '../ui';
import { LanguageRow, MeetPreferenceRow } from './ChoiceRows';
import { MyProfileCard } from './MyProfileCard';

function BlockedMembersRow({ onPress }) {
  const { t } = useTranslation('settings');
  const { data, hasNextPage } = useBlocks();
  const count = getItems(data).length;
  const countKey = hasNextPage ? 'my.blockedCountAtLeast' : 'my.blockedCount';
  return (
    <Row
      icon="ban-outline"
      label={t('safety:blocked.title')}
      value={count > 0 && t(countKey, { memberCount: count })}
      onPress={onPress}
    />
  );
}

export function MyScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const me = useMe();
  const fontScale = usePreferences((preferences) => preferences.fontScale) ?? me.fontScale;
  const createOpenHandler = (name, params) => () => navigation.navigate(name, params);

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('common:actions.signOut'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen scroll header={<TabHeader title={t('common:tabs.My')} action={<NoticesButton />} />}>
      <MyProfileCard onPress={createOpenHandler('ProfileDetail', { userId: me.id })} />
      <RowGroup>
        <Row
          icon="create-outline"
          label={t('profile.title')}
          onPress={createOpenHandler('EditProfile')}
        />
        <Row
          icon="pricetags-outline"
          label={t('my.keywords')}
          onPress={createOpenHandler('KeywordEdit')}
        />
        <Row icon="mic-outline" label={t('my.record')} onPress={createOpenHandler('VoiceRecord')} />
        <MeetPreferenceRow />
      </RowGroup>
      <RowGroup>
        <Row
          icon="text-outline"
          label={t('fontSize.title')}
          value={t(`fontSize.${fontScale}`)}
          onPress={createOpenHandler('FontSize')}
        />
        <LanguageRow />
        <Row
          icon="notifications-outline"
          label={t('notifications.title')}
          onPress={createOpenHandler('NotificationSettings')}
        />
      </RowGroup>
      <RowGroup>
        <BlockedMembersRow onPress={createOpenHandler('BlockedMembers')} />
        <Row
          icon="shield-checkmark-outline"
          label={t('safety:guide.title')}
          onPress={createOpenHandler('SafetyGuide')}
        />
        <Row
          icon="information-circle-outline"
          label={t('about.title')}
          onPress={createOpenHandler('About')}
        />
      </RowGroup>
      <RowGroup>
        <Row icon="log-out-outline" label={t('common:actions.signOut')} onPress={confirmSignOut} />
        <Row
          icon="trash-outline"
          label={t('deletion.title')}
          isDestructive
          onPress={createOpenHandler('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
