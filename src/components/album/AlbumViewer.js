import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useDeleteAlbumPhoto, useUpdateCaption } from '../../api/albumPhotos';
import { useMe } from '../../api/me';
import { getItems } from '../../api/paging';
import { radii } from '../../theme';
import { formatRelativeTime } from '../../utils/dates';
import { getMemberName } from '../../utils/labels';
import { limits } from '../../utils/limits';
import { useContentMenu } from '../board/hooks/useContentMenu';
import { Inline, Photo, PhotoViewer, Text, TextEditSheet } from '../ui';
import { usePhotoExport } from './hooks/usePhotoExport';
import { PhotoExportButtons } from './PhotoExportButtons';

/** The next page loads when this many photos remain. */
const PREFETCH_DISTANCE = 5;
const CAPTION_HEIGHT_RATIO = 0.12;
const PREVIEW_HEIGHT_RATIO = 0.18;
/** On a shorter screen the bar would cover the photo, so Save and Share move into the menu. */
const EXPORT_BUTTONS_MIN_HEIGHT = 700;

function PhotoDetails({
  albumPhoto: { id, photo, uploader, caption, createdAt },
  hasExportButtons,
}) {
  const maxHeight = useWindowDimensions().height * CAPTION_HEIGHT_RATIO;
  return (
    <>
      {Boolean(caption) && (
        <ScrollView key={id} persistentScrollbar style={{ maxHeight }}>
          <Text color="onPrimary">{caption}</Text>
        </ScrollView>
      )}
      <Inline>
        <Text variant="label" color="onPrimary" numberOfLines={1} style={styles.name}>
          {getMemberName(uploader)}
        </Text>
        <Text color="track">{formatRelativeTime(createdAt)}</Text>
      </Inline>
      {hasExportButtons && <PhotoExportButtons photo={photo} />}
    </>
  );
}

/** Returns the photos of `query`, without later uploads, which would shift the open index. */
function useStablePhotos(query) {
  const [newestTime] = useState(() => Date.parse(getItems(query.data)[0].createdAt));
  return useMemo(
    () => getItems(query.data).filter(({ createdAt }) => Date.parse(createdAt) <= newestTime),
    [query.data, newestTime],
  );
}

/** The full-screen viewer of the album `query`, which it pages further as the member advances. */
export function AlbumViewer({ query, initialPhotoId, isHost, onClose }) {
  const { t } = useTranslation('album');
  const me = useMe();
  const albumPhotos = useStablePhotos(query);
  const photos = useMemo(() => albumPhotos.map(({ photo }) => photo), [albumPhotos]);
  const [index, setIndex] = useState(() =>
    albumPhotos.findIndex(({ id }) => id === initialPhotoId),
  );
  const [editedPhoto, setEditedPhoto] = useState(null);
  const updateCaption = useUpdateCaption();
  const deletePhoto = useDeleteAlbumPhoto();
  const showContentMenu = useContentMenu();
  const listExportActions = usePhotoExport();
  const { height } = useWindowDimensions();
  const hasExportButtons = height >= EXPORT_BUTTONS_MIN_HEIGHT;

  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const isNearEnd = hasNextPage && index >= photos.length - PREFETCH_DISTANCE;
  useEffect(() => {
    if (isNearEnd && !isFetching && !isFetchNextPageError) fetchNextPage();
  }, [isNearEnd, isFetching, isFetchNextPageError, fetchNextPage]);

  useEffect(() => {
    if (photos.length === 0) onClose();
  }, [photos.length, onClose]);

  function handleIndexChange(nextIndex) {
    setIndex(nextIndex);
    if (isFetchNextPageError && !isFetching) fetchNextPage();
  }

  function showMenu(photoIndex) {
    const albumPhoto = albumPhotos[photoIndex];
    showContentMenu({
      context: 'photo',
      targetRef: albumPhoto.id,
      author: albumPhoto.uploader,
      isHost,
      actions: [
        ...(hasExportButtons ? [] : listExportActions(albumPhoto.photo)),
        albumPhoto.uploader?.id === me.id && {
          label: t(albumPhoto.caption ? 'caption.edit' : 'caption.add'),
          icon: 'create-outline',
          onPress: () => setEditedPhoto(albumPhoto),
        },
      ],
      onDelete: () => deletePhoto.mutate(albumPhoto.id),
      // The viewer would cover the report sheet.
      onBeforeReport: onClose,
      onBlocked: onClose,
    });
  }

  if (editedPhoto) {
    return (
      <TextEditSheet
        title={t('caption.title')}
        label={t('caption.label')}
        initialText={editedPhoto.caption}
        max={limits.album.captionMaxLength}
        onSave={(caption) => updateCaption.mutateAsync({ id: editedPhoto.id, caption })}
        onClose={() => setEditedPhoto(null)}
      >
        <Photo
          photo={editedPhoto.photo}
          label={t('caption.photo')}
          style={[styles.preview, { height: height * PREVIEW_HEIGHT_RATIO }]}
        />
      </TextEditSheet>
    );
  }
  return (
    <PhotoViewer
      photos={photos}
      initialIndex={index}
      totalCount={hasNextPage ? `${photos.length}+` : photos.length}
      onIndexChange={handleIndexChange}
      onMore={showMenu}
      onClose={onClose}
      renderFooter={(photoIndex) => (
        <PhotoDetails albumPhoto={albumPhotos[photoIndex]} hasExportButtons={hasExportButtons} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  preview: { alignSelf: 'center', aspectRatio: 4 / 3, borderRadius: radii.button },
});
