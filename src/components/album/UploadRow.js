import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canRetryUpload } from '../../api/uploadQueue';
import { getErrorMessage } from '../../i18n';
import { radii } from '../../theme';
import { Button, Icon, Inline, Photo, ProgressBar, Stack, Text } from '../ui';

const THUMBNAIL_SIZE = 84;

function UploadStatus({ upload: { status, progress, error }, name }) {
  const { t } = useTranslation('album');
  if (status === 'failed') return <Text color="danger">{getErrorMessage(error)}</Text>;
  if (status === 'waiting') return <Text color="textMuted">{t('upload.waiting')}</Text>;
  if (status === 'uploading') {
    return <ProgressBar progress={progress} label={name} style={styles.progress} />;
  }
  return (
    <Inline gap="xs">
      <Icon name="checkmark-circle" color="success" />
      <Text color="success">{t('upload.done')}</Text>
    </Inline>
  );
}

/** One photo of an upload queue: its picture, `name`, state and retry, then `children`. */
export function UploadRow({ upload, name, onRetry, children }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" role="group" aria-label={name}>
      <Inline gap="md">
        <Photo photo={upload.media ?? upload} size="thumbnail" style={styles.thumbnail} />
        <Stack gap="xs" style={styles.details}>
          <Text variant="label">{name}</Text>
          <UploadStatus upload={upload} name={name} />
        </Stack>
      </Inline>
      {canRetryUpload(upload) && (
        <Button
          label={t('actions.retry')}
          icon="refresh"
          variant="secondary"
          size="medium"
          requiresConnection
          onPress={onRetry}
        />
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.tile },
  details: { flex: 1 },
  progress: { marginVertical: 9 },
});
