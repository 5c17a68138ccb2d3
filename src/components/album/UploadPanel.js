import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button, Card, Divider, Inline, ProgressBar, Text } from '../ui';
import { albumQueue, isActiveUpload, useAlbumUploads } from './albumUploads';
import { UploadRow } from './UploadRow';

function AlbumUploadRow({ upload, photoNumber }) {
  const { t } = useTranslation('album');
  const isThisUpload = ({ id }) => id === upload.id;
  const isFailed = upload.status === 'failed';
  // Once the server has the file, adding it to the album cannot be cancelled.
  const removeAction = (isFailed || !upload.media) && {
    label: t(isFailed ? 'upload.remove' : 'common:actions.cancel'),
    onPress: () => albumQueue.removeUploads(isThisUpload),
  };
  return (
    <UploadRow
      upload={upload}
      name={t('upload.photoName', { photoNumber })}
      onRetry={() => albumQueue.retryUploads(isThisUpload)}
      actions={[removeAction]}
    />
  );
}

/** The progress of the uploads to `clubId`. Failed photos stay until retried or removed. */
export function UploadPanel({ clubId }) {
  const { t } = useTranslation('album');
  const uploads = useAlbumUploads(clubId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (uploads.length === 0) return null;

  const totalCount = uploads.length;
  const doneCount = uploads.filter(({ status }) => status === 'done').length;
  const progress = uploads.reduce((sum, upload) => sum + upload.progress, 0) / totalCount;
  return (
    <Card>
      {uploads.some(isActiveUpload) ? (
        <>
          <Inline wrap style={styles.summary}>
            <Text variant="label">{t('upload.title')}</Text>
            <Text color="textMuted">{t('upload.count', { doneCount, totalCount })}</Text>
          </Inline>
          <ProgressBar progress={progress} label={t('upload.title')} />
          <Button
            label={t(isExpanded ? 'upload.collapse' : 'upload.expand')}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            variant="plain"
            size="medium"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        </>
      ) : (
        <Text variant="label">{t('upload.failed', { count: totalCount })}</Text>
      )}
      {uploads.map(
        (upload, index) =>
          (isExpanded || upload.status === 'failed') && (
            <Fragment key={upload.id}>
              <Divider />
              <AlbumUploadRow upload={upload} photoNumber={index + 1} />
            </Fragment>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  toggle: { marginVertical: -spacing.sm },
});
