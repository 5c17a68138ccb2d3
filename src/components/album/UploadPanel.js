import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canRetryUpload } from '../../api/uploadQueue';
import { spacing } from '../../theme';
import { Button, Card, Divider, Inline, ProgressBar, Text } from '../ui';
import { albumQueue, isActiveUpload, useAlbumUploads } from './albumUploads';
import { UploadRow } from './UploadRow';

// Once the server has the file, adding it to the album cannot be cancelled.
const canRemoveUpload = ({ status, media }) => status === 'failed' || !media;

function AlbumUploadRow({ upload, photoNumber }) {
  const { t } = useTranslation('album');
  const isThisUpload = ({ id }) => id === upload.id;
  const isFailed = upload.status === 'failed';
  const removeAction = canRemoveUpload(upload) && {
    label: t(isFailed ? 'upload.remove' : 'common:actions.cancel'),
    onPress: () => albumQueue.removeUploads(isThisUpload),
  };
  return (
    <UploadRow
      upload={upload}
      name={t('upload.photoName', { photoNumber })}
      doneLabel={t('upload.done')}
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

  const isInClub = (upload) => upload.clubId === clubId;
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
      {uploads.filter(canRetryUpload).length > 1 && (
        <Button
          label={t('upload.retryAll')}
          icon="refresh"
          variant="secondary"
          size="medium"
          requiresConnection
          onPress={() => albumQueue.retryUploads(isInClub)}
        />
      )}
      {isExpanded && uploads.filter(canRemoveUpload).length > 1 && (
        <Button
          label={t('upload.cancelAll')}
          variant="neutral"
          size="medium"
          onPress={() =>
            albumQueue.removeUploads((upload) => isInClub(upload) && canRemoveUpload(upload))
          }
        />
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
