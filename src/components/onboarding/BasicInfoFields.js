import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../utils/limits';
import { createLengthRules } from '../../utils/validation';
import { ChoiceGroup, FormTextField, NeighborhoodPicker } from '../ui';
import { ProfilePhotoField } from './ProfilePhotoField';

const { nicknameMinLength, nicknameMaxLength } = limits.account;
const NICKNAME_RULES = createLengthRules({ min: nicknameMinLength, max: nicknameMaxLength });
const GENDERS = ['female', 'male'];

/** Photo, nickname, gender and neighborhood; `basicInfo` comes from `useBasicInfoForm`. */
export function BasicInfoFields({ basicInfo }) {
  const { t } = useTranslation('onboarding');
  const { control } = basicInfo.form;
  const rules = { required: true };
  return (
    <>
      <Controller
        control={control}
        name="photo"
        rules={rules}
        render={({ field, fieldState }) => (
          <ProfilePhotoField
            photo={field.value}
            upload={basicInfo.photoUpload}
            error={fieldState.error && t('basicInfo.photo.required')}
          />
        )}
      />
      <FormTextField
        control={control}
        name="nickname"
        rules={NICKNAME_RULES}
        label={t('basicInfo.nickname.label')}
        placeholder={t('basicInfo.nickname.placeholder')}
        maxCount={nicknameMaxLength}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="gender"
        rules={rules}
        render={({ field, fieldState }) => (
          <ChoiceGroup
            label={t('basicInfo.gender.label')}
            options={GENDERS.map((value) => ({ value, label: t(`basicInfo.gender.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && t('basicInfo.gender.required')}
          />
        )}
      />
      <Controller
        control={control}
        name="neighborhood"
        rules={rules}
        render={({ field, fieldState }) => (
          <NeighborhoodPicker
            value={field.value}
            onChange={(neighborhood) => field.onChange({ ...neighborhood, isChosen: true })}
            error={fieldState.error && t('basicInfo.neighborhoodRequired')}
          />
        )}
      />
    </>
  );
}
