import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { PhotoExportButtons } from '../album/PhotoExportButtons';
import { Photo, PhotoViewer, Touchable } from '../ui';
import { getPhotoLayout } from './photoLayouts';

/** The one to five `photos` of a post; a tap opens the viewer. */
export function PostPhotos({ photos }) {
  const { t } = useTranslation('board');
  // Resets when a recycled list item receives the photos of another post.
  const [openPhotoId, setOpenPhotoId] = useRecyclingState(null, [photos[0].id]);
  const openIndex = photos.findIndex(({ id }) => id === openPhotoId);
  const { aspectRatio, direction, groups } = getPhotoLayout(photos);
  const groupDirection = direction === 'row' ? 'column' : 'row';
  return (
    <>
      <View style={[styles.frame, { aspectRatio, flexDirection: direction }]}>
        {groups.map(({ indexes, flex = 1, isLarge }) => (
          <View key={indexes[0]} style={[styles.group, { flex, flexDirection: groupDirection }]}>
            {indexes.map((index) => (
              <Touchable
                key={index}
                aria-label={t('photoLabel', { photoNumber: index + 1, totalCount: photos.length })}
                onPress={() => setOpenPhotoId(photos[index].id)}
                style={styles.tile}
              >
                <Photo
                  photo={photos[index]}
                  size={isLarge ? 'full' : 'thumbnail'}
                  style={StyleSheet.absoluteFill}
                />
              </Touchable>
            ))}
          </View>
        ))}
      </View>
      {openIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenPhotoId(null)}
          renderFooter={(index) => <PhotoExportButtons photo={photos[index]} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs, overflow: 'hidden', borderRadius: radii.button },
  group: { gap: spacing.xs },
  tile: { flex: 1 },
});
