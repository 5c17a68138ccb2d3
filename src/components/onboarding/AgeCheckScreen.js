import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { signUp } from '../../api/auth';
import { useServiceInfo } from '../../api/serviceInfo';
import { getTextStyle, useFontScale } from '../../theme';
import { limits } from '../../utils/limits';
import {
  Button,
  Card,
  confirm,
  EmptyState,
  ErrorNotice,
  FormTextField,
  Header,
  Notice,
  Screen,
  Text,
} from '../ui';
import { parseBirthYear } from './birthYear';

function UnderAgeMessage({ kakaoId, onClose }) {
  const { t } = useTranslation('onboarding');
  const email = useServiceInfo().data?.contactEmail;
  return (
    <Screen scroll footer={<Button label={t('underAge.back')} onPress={onClose} />}>
      <EmptyState illustration="cosmos" title={t('underAge.title')} message={t('underAge.message')}>
        {email && (
          <Text color="textMuted" align="center" selectable>
            {t('underAge.contact', { email, kakaoId })}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}

/** `params` holds the `signupToken` of someone without a Kakao birth year, or a `rejection`. */
export function AgeCheckScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('onboarding');
  const { fontFamily, fontSize } = getTextStyle('title', useFontScale());
  const { control, handleSubmit } = useForm({ defaultValues: { birthYear: '' } });
  const signUpMutation = useMutation({ mutationFn: signUp, meta: { hasOwnErrorUi: true } });

  const submitYear = handleSubmit(async (values) => {
    const birthYear = parseBirthYear(values.birthYear);
    const isConfirmed = await confirm({
      title: t('ageCheck.confirmTitle', { birthYear }),
      message: t('ageCheck.confirmMessage'),
      confirmLabel: t('ageCheck.confirmYes'),
      cancelLabel: t('ageCheck.confirmNo'),
    });
    if (isConfirmed) signUpMutation.mutate({ signupToken: params.signupToken, birthYear });
  });

  const { error } = signUpMutation;
  const rejection = error?.code === 'under_age' ? error.details : params.rejection;
  if (rejection) return <UnderAgeMessage kakaoId={rejection.kakaoId} onClose={navigation.goBack} />;

  const footer = (
    <Button
      label={t('common:actions.next')}
      requiresConnection
      isLoading={signUpMutation.isPending}
      onPress={submitYear}
    />
  );
  return (
    <Screen scroll header={<Header />} footer={footer}>
      <Text role="heading" variant="title">
        {t('ageCheck.title')}
      </Text>
      <Card>
        <FormTextField
          control={control}
          name="birthYear"
          rules={{ validate: (text) => parseBirthYear(text) !== null || t('ageCheck.invalid') }}
          label={t('ageCheck.label')}
          hint={t('ageCheck.hint')}
          inputMode="numeric"
          autoComplete="birthdate-year"
          onSubmitEditing={submitYear}
          inputStyle={{ fontFamily, fontSize, textAlign: 'center' }}
        />
      </Card>
      <ErrorNotice error={error} />
      <Notice
        icon="lock-closed"
        message={t('ageCheck.message', { minAge: limits.account.minAge })}
      />
    </Screen>
  );
}
