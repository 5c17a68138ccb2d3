import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { resolveUrl } from '../../../api/client';
import { renewMediaUrls } from '../../../api/mediaUrls';
import { useAdapters } from '../../../context/adapters';
import { confirm, showToast } from '../../ui';

const toSource = (photo) => ({ url: resolveUrl(photo.url), fileName: `doran-${photo.id}.jpg` });

/** Returns `listExportActions(photo)`: Save and Share, as props of a button or a menu action. */
export function usePhotoExport() {
  const { t } = useTranslation('album');
  const { photoExporter, openSettings } = useAdapters();

  async function handleError(error) {
    if (error.code !== 'photo_library_denied') {
      renewMediaUrls();
      showToast(t('export.failed'), { tone: 'error' });
      return;
    }
    const shouldOpen = await confirm({
      title: t('export.deniedTitle'),
      message: t('export.deniedMessage'),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (shouldOpen) openSettings();
  }

  const options = { onError: handleError, meta: { hasOwnErrorUi: true } };
  const savePhoto = useMutation({
    mutationFn: (photo) => photoExporter.savePhoto(toSource(photo)),
    onSuccess: () => showToast(t('export.saved')),
    ...options,
  });
  const sharePhoto = useMutation({
    mutationFn: (photo) => photoExporter.sharePhoto(toSource(photo)),
    ...options,
  });

  return function listExportActions(photo) {
    return [
      {
        label: t('export.save'),
        icon: 'download-outline',
        isLoading: savePhoto.isPending,
        onPress: () => savePhoto.mutate(photo),
      },
      {
        label: t('export.share'),
        icon: 'share-social-outline',
        isLoading: sharePhoto.isPending,
        onPress: () => sharePhoto.mutate(photo),
      },
    ];
  };
}
