import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { resolveUrl } from '../../api/client';
import { renewMediaUrls } from '../../api/media';
import { useAdapters } from '../../context/adapters';
import { Button, ButtonRow, confirm, showToast } from '../ui';

/** Save and Share for the server `photo`, on the viewer's bar. */
export function PhotoExportButtons({ photo }) {
  const { t } = useTranslation('album');
  const { photoExporter, openSettings } = useAdapters();
  const source = { url: resolveUrl(photo.url), fileName: `doran-${photo.id}.jpg` };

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
  const saving = useMutation({
    mutationFn: () => photoExporter.savePhoto(source),
    onSuccess: () => showToast(t('export.saved')),
    ...options,
  });
  const sharing = useMutation({ mutationFn: () => photoExporter.sharePhoto(source), ...options });
  const buttonProps = { variant: 'neutral', size: 'medium', requiresConnection: true };
  return (
    <ButtonRow>
      <Button
        label={t('export.save')}
        icon="download-outline"
        isLoading={saving.isPending}
        onPress={saving.mutate}
        {...buttonProps}
      />
      <Button
        label={t('export.share')}
        icon="share-social-outline"
        isLoading={sharing.isPending}
        onPress={sharing.mutate}
        {...buttonProps}
      />
    </ButtonRow>
  );
}
