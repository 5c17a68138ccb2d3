import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../api/auth';
import { deleteDraft, getDraft, saveDraft } from '../../stores/drafts';
import { Button, confirm, ErrorNotice, Screen, StepIndicator, Text } from '../ui';
import { BasicInfoFields } from './BasicInfoFields';
import { useBasicInfoForm } from './hooks/useBasicInfoForm';

const DRAFT_KEY = 'basicInfo';

export function BasicInfoScreen() {
  const { t } = useTranslation('onboarding');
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

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: t('basicInfo.signOutTitle'),
      message: t('common:unsaved.message'),
      confirmLabel: t('common:actions.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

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
      <Text role="heading" variant="title">
        {t('basicInfo.title')}
      </Text>
      <BasicInfoFields basicInfo={basicInfo} />
      <Button
        label={t('common:actions.signOut')}
        variant="plain"
        size="medium"
        onPress={confirmSignOut}
      />
    </Screen>
  );
}
