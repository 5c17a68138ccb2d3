import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { formatDate, formatMonth } from '../../utils/dates';
import { getMemberName } from '../../utils/labels';
import { Photo, Text, Touchable } from '../ui';
import { COLUMN_INDEXES } from './albumRows';

function getCornerStyle({ albumPhotos, isFirstRow, followingCount }, columnIndex) {
  const isLeft = columnIndex === 0;
  const isRight = columnIndex === albumPhotos.length - 1;
  const isBottom = columnIndex >= followingCount;
  const getRadius = (isOuterCorner) => (isOuterCorner ? radii.button : 0);
  return {
    borderTopLeftRadius: getRadius(isFirstRow && isLeft),
    borderTopRightRadius: getRadius(isFirstRow && isRight),
    borderBottomLeftRadius: getRadius(isBottom && isLeft),
    borderBottomRightRadius: getRadius(isBottom && isRight),
  };
}

/** One item of `buildAlbumRows`. */
export function AlbumRow({ row, onOpen }) {
  const { t } = useTranslation('album');
  if (row.type === 'month') {
    return (
      <Text role="heading" variant="subheading" weight="extraBold" style={styles.month}>
        {formatMonth(row.startTime)}
      </Text>
    );
  }

  function renderTile(columnIndex) {
    const albumPhoto = row.albumPhotos[columnIndex];
    if (!albumPhoto) return <View key={columnIndex} style={styles.tile} />;
    const name = getMemberName(albumPhoto.uploader);
    return (
      <Touchable
        key={columnIndex}
        aria-label={t('photoLabel', { name, date: formatDate(albumPhoto.createdAt) })}
        accessibilityHint={albumPhoto.caption}
        onPress={() => onOpen(albumPhoto.id)}
        style={[styles.tile, getCornerStyle(row, columnIndex)]}
      >
        <Photo photo={albumPhoto.photo} size="thumbnail" style={StyleSheet.absoluteFill} />
      </Touchable>
    );
  }

  return (
    <View style={[styles.row, row.followingCount <= 0 && styles.lastRow]}>
      {COLUMN_INDEXES.map(renderTile)}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.xs },
  lastRow: { paddingBottom: spacing.lg },
  tile: { flex: 1, aspectRatio: 1, overflow: 'hidden' },
});
