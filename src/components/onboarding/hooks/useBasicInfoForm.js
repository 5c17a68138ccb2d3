import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMe, useUpdateMe } from '../../../api/me';
import { uploadPhoto } from '../../../api/media';
import { normalizeText } from '../../../utils/text';
import { showToast } from '../../ui';

const meta = { hasOwnErrorUi: true };

function getFormValues({ nickname, gender, photo, neighborhoodCode, neighborhoodName }) {
  const neighborhood = neighborhoodCode ? { code: neighborhoodCode, name: neighborhoodName } : null;
  return { nickname, gender, photo, neighborhood };
}

function getChanges({ nickname, gender, photo, neighborhood, ...otherValues }, me) {
  return {
    ...otherValues,
    nickname: normalizeText(nickname),
    gender,
    ...(photo.id !== me.photo?.id && { photoId: photo.id }),
    // Resending an untouched neighborhood would replace the stored position with its centroid.
    ...(neighborhood.isChosen && { neighborhoodCode: neighborhood.code, ...neighborhood.position }),
  };
}

/**
 * The state of `BasicInfoFields`. `initialValues` override the member's own values, and may add
 * other fields of `/me`, which are saved along. `onSaved` runs after a successful save.
 */
export function useBasicInfoForm({ initialValues, onSaved } = {}) {
  const { t } = useTranslation('onboarding');
  const me = useMe();
  const form = useForm({ defaultValues: { ...getFormValues(me), ...initialValues } });
  const updateMe = useUpdateMe({ meta });
  const [uploadProgress, setUploadProgress] = useState(null);

  const photoUpload = useMutation({
    async mutationFn(choosePhotos) {
      const [localPhoto] = await choosePhotos();
      if (!localPhoto) return;
      setUploadProgress(0);
      const photo = await uploadPhoto({ uri: localPhoto.uri, onProgress: setUploadProgress });
      form.setValue('photo', photo, { shouldDirty: true, shouldValidate: true });
    },
    onSettled: () => setUploadProgress(null),
    meta,
  });

  const submit = form.handleSubmit(
    (values) => updateMe.mutate(getChanges(values, me), { onSuccess: onSaved }),
    () => showToast(t('basicInfo.incomplete'), { tone: 'error' }),
  );

  return {
    form,
    submit,
    isBusy: updateMe.isPending || uploadProgress !== null,
    saveError: updateMe.error,
    photoUpload: { start: photoUpload.mutate, progress: uploadProgress, error: photoUpload.error },
  };
}
