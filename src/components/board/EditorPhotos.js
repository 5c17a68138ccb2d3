import { useTranslation } from 'react-i18next';

import { limits } from '../../utils/limits';
import { UploadRow } from '../album/UploadRow';
import { Button, Card, Field, usePhotoPicker } from '../ui';

const { postMaxPhotoCount } = limits.board;

function swapWithNext(items, index) {
  return [...items.slice(0, index), items[index + 1], items[index], ...items.slice(index + 2)];
}

/**
 * The photos of the post editor: add, reorder, remove, and the progress of each. `failedPhotoRef`
 * receives the card of the first failed upload.
 */
export function EditorPhotos({ queue, uploads, failedPhotoRef, disabled }) {
  const { t } = useTranslation('board');
  const freeCount = postMaxPhotoCount - uploads.length;
  const failedUpload = uploads.find(({ status }) => status === 'failed');
  const pickerProps = usePhotoPicker({
    limit: freeCount,
    onPicked: (photos) => queue.addUploads(photos.map(({ uri }) => ({ uri }))),
  });

  function renderUpload(upload, index) {
    const isThisUpload = ({ id }) => id === upload.id;
    // An impossible move stays as a disabled button, so that Remove keeps its position.
    function createMoveAction(label, swapIndex) {
      if (uploads.length === 1) return null;
      const isPossible = swapIndex >= 0 && swapIndex < uploads.length - 1;
      return {
        label,
        variant: isPossible ? 'neutral' : 'plain',
        disabled: disabled || !isPossible,
        onPress: () => queue.setUploads((current) => swapWithNext(current, swapIndex)),
      };
    }
    return (
      <Card key={upload.id} ref={upload === failedUpload ? failedPhotoRef : undefined}>
        <UploadRow
          upload={upload}
          name={t('album:upload.photoName', { photoNumber: index + 1 })}
          doneLabel={t('editor.photoReady')}
          onRetry={() => queue.retryUploads(isThisUpload)}
          actions={[
            createMoveAction(t('editor.moveUp'), index - 1),
            createMoveAction(t('editor.moveDown'), index),
            {
              label: t('album:upload.remove'),
              disabled,
              onPress: () => queue.removeUploads(isThisUpload),
            },
          ]}
        />
      </Card>
    );
  }

  return (
    <Field
      label={t('editor.photos', { photoCount: uploads.length, maxCount: postMaxPhotoCount })}
      hint={freeCount === 0 ? t('editor.photosFull', { maxCount: postMaxPhotoCount }) : undefined}
    >
      {uploads.map(renderUpload)}
      {freeCount > 0 && (
        <Button
          label={t('editor.addPhotos')}
          icon="images"
          variant="secondary"
          requiresConnection
          disabled={disabled}
          {...pickerProps}
        />
      )}
    </Field>
  );
}
