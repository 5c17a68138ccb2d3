import { useTranslation } from 'react-i18next';

import { useGiveConsents, useMe } from '../../../api/me';
import { Button, ErrorNotice, Screen, Text, useAnnouncement } from '../../ui';
import { NewcomerExitButton } from '../ExitButtons';
import { FlowHeader } from '../FlowHeader';
import { IconList } from '../IconList';
import { StepTitle } from '../StepTitle';

const POINT_ICONS = { audience: 'people', sensitive: 'eye', contact: 'call', retention: 'trash' };

/** Asks for the voice consent, before the first recording and after `CONSENT_VERSION` changes. */
export function ConsentStep({ agreeLabel, onAgreed, onBack }) {
  const { t } = useTranslation('voice');
  const isActive = useMe().status === 'active';
  const consents = useGiveConsents({ meta: { hasOwnErrorUi: true } });
  useAnnouncement(t('consent.title'));
  const points = Object.entries(POINT_ICONS).map(([name, icon]) => ({
    icon,
    text: t(`consent.points.${name}`),
  }));
  const footer = (
    <>
      <ErrorNotice error={consents.error} />
      <Button
        label={agreeLabel ?? t('consent.agree')}
        requiresConnection
        isLoading={consents.isPending}
        onPress={() => consents.mutate(['voice'], { onSuccess: onAgreed })}
      />
    </>
  );
  return (
    <Screen scroll header={<FlowHeader step="voice" onBack={onBack} />} footer={footer}>
      <StepTitle title={t('consent.title')} />
      <IconList items={points} />
      <Text color="textMuted">{t(isActive ? 'consent.activeRefusal' : 'consent.refusal')}</Text>
      <NewcomerExitButton />
    </Screen>
  );
}
