import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BasicInfoFields } from '../onboarding/BasicInfoFields';
import { useBasicInfoForm } from '../onboarding/hooks/useBasicInfoForm';
import { Button, ErrorNotice, Header, Screen, showToast, useUnsavedChangesGuard } from '../ui';

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const queryClient = useQueryClient();
  const basicInfo = useBasicInfoForm({ onSaved: closeScreen });
  const allowLeave = useUnsavedChangesGuard(basicInfo.form.formState.isDirty);

  function closeScreen() {
    // Bylines show the name and photo, and distances depend on the neighborhood.
    queryClient.invalidateQueries();
    showToast(t('profile.saved'));
    allowLeave();
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorNotice error={basicInfo.saveError} />
      <Button
        label={t('common:actions.save')}
        requiresConnection
        isLoading={basicInfo.isBusy}
        onPress={basicInfo.submit}
      />
    </>
  );

  return (
    <Screen scroll header={<Header title={t('profile.title')} />} footer={footer}>
      <BasicInfoFields basicInfo={basicInfo} />
    </Screen>
  );
}
