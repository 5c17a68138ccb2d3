import { useTranslation } from 'react-i18next';

import { useGiveConsents } from '../../../api/me';
import { Button, ErrorNotice, Screen, Text, useAnnouncement } from '../../ui';
import { NewcomerExitButton } from '../ExitButtons';
import { FlowHeader } from '../FlowHeader';
import { IconList } from '../IconList';
import { StepTitle } from '../StepTitle';

const POINT_ICONS = { audience: 'people', sensitive: 'eye', contact: 'call', retention: 'trash' };

/** Asks for the voice consent, before a member's first recording. */
export function ConsentStep({ onAgreed, onBack }) {
  const { t } = useTranslation('voice');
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
        label={t('consent.agree')}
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
      <Text color="textMuted">{t('consent.refusal')}</Text>
      <NewcomerExitButton />
    </Screen>
  );
}
