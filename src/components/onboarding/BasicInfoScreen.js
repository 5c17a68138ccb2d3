import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../api/me';
import { deleteDraft, getDraft, saveDraft } from '../../stores/drafts';
import { Button, ErrorNotice, Notice, Screen, StepIndicator, Text } from '../ui';
import { BasicInfoFields } from './BasicInfoFields';
import { ExitButton } from './ExitButton';
import { useBasicInfoForm } from './hooks/useBasicInfoForm';

const DRAFT_KEY = 'basicInfo';

export function BasicInfoScreen() {
  const { t } = useTranslation('onboarding');
  const me = useMe();
  // The form saves nickname and photo together, and only a moderator can clear the photo.
  const isProfileRemoved = Boolean(me.nickname) && !me.photo;
  const basicInfo = useBasicInfoForm({ initialValues: getDraft(DRAFT_KEY) });
  const { subscribe } = basicInfo.form;

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      // The server deletes an unattached photo after a day, so a draft holds none.
      callback: ({ values: { nickname, gender, neighborhood } }) =>
        saveDraft(DRAFT_KEY, { nickname, gender, neighborhood }),
    });
    return () => {
      unsubscribe();
      deleteDraft(DRAFT_KEY);
    };
  }, [subscribe]);

  const footer = (
    <>
      <ErrorNotice error={basicInfo.saveError} />
      <Button
        label={t('common:actions.next')}
        requiresConnection
        isLoading={basicInfo.isBusy}
        onPress={basicInfo.submit}
      />
    </>
  );

  return (
    <Screen scroll header={<StepIndicator step="basicInfo" />} footer={footer}>
      {isProfileRemoved && <Notice tone="warning" message={t('basicInfo.profileRemoved')} />}
      <Text role="heading" variant="title">
        {t('basicInfo.title')}
      </Text>
      <BasicInfoFields basicInfo={basicInfo} />
      <ExitButton />
    </Screen>
  );
}
