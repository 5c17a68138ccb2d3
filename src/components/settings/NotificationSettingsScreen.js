import { useTranslation } from 'react-i18next';

import { useMe, useUpdateMe } from '../../api/me';
import { Header, Notice, RowGroup, Screen, SwitchRow } from '../ui';

const SWITCH_FIELDS = [
  'notifyLikes',
  'notifyMatches',
  'notifyMessages',
  'notifyComments',
  'notifyMeetups',
];

function NotificationSwitch({ field }) {
  const { t } = useTranslation('settings');
  const me = useMe();
  const updateMe = useUpdateMe();
  return (
    <SwitchRow
      label={t(`notifications.${field}.label`)}
      description={t(`notifications.${field}.description`)}
      isOn={(updateMe.isPending ? updateMe.variables : me)[field]}
      requiresConnection
      onChange={(isOn) => updateMe.mutate({ [field]: isOn })}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen scroll header={<Header title={t('notifications.title')} />}>
      <RowGroup>
        {SWITCH_FIELDS.map((field) => (
          <NotificationSwitch key={field} field={field} />
        ))}
      </RowGroup>
      <Notice message={t('notifications.deliveryNote')} />
    </Screen>
  );
}
