import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canRetryUpload } from '../../api/uploadQueue';
import { getErrorMessage } from '../../i18n';
import { radii } from '../../theme';
import { Button, ButtonRow, Icon, Inline, Photo, ProgressBar, Stack, Text } from '../ui';

const THUMBNAIL_SIZE = 84;

function UploadStatus({ upload: { status, progress }, name, doneLabel }) {
  const { t } = useTranslation('album');
  if (status === 'failed') return <Text color="danger">{t('upload.notSent')}</Text>;
  if (status === 'waiting') return <Text color="textMuted">{t('upload.waiting')}</Text>;
  if (status === 'uploading') {
    return <ProgressBar progress={progress} label={name} style={styles.progress} />;
  }
  return (
    <Inline gap="xs">
      <Icon name="checkmark-circle" color="success" />
      <Text color="success">{doneLabel}</Text>
    </Inline>
  );
}

/**
 * One photo of an upload queue: its picture, `name`, state, and a row of `actions` (`Button` props).
 * `doneLabel` is the state of a finished upload.
 */
export function UploadRow({ upload, name, doneLabel, onRetry, actions }) {
  const { t } = useTranslation();
  const retryAction = canRetryUpload(upload) && {
    label: t('actions.retry'),
    variant: 'secondary',
    requiresConnection: true,
    onPress: onRetry,
  };
  const buttons = [retryAction, ...actions].filter(Boolean);
  return (
    <Stack gap="sm" role="group" aria-label={name}>
      <Inline gap="md">
        <Photo photo={upload.media ?? upload} size="thumbnail" style={styles.thumbnail} />
        <Stack gap="xs" style={styles.details}>
          <Text variant="label">{name}</Text>
          <UploadStatus upload={upload} name={name} doneLabel={doneLabel} />
        </Stack>
      </Inline>
      {upload.status === 'failed' && <Text color="danger">{getErrorMessage(upload.error)}</Text>}
      {buttons.length > 0 && (
        <ButtonRow>
          {buttons.map((action) => (
            <Button key={action.label} variant="neutral" size="medium" {...action} />
          ))}
        </ButtonRow>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.tile },
  details: { flex: 1 },
  progress: { marginVertical: 9 },
});
