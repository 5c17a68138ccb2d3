import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Inline, Photo, Text, useIsNarrow } from '../ui';

const INLINE_FOOTER_MIN_WIDTH = 360;
const PHOTO_WIDTH_RATIO = 0.26;
const PHOTO_ASPECT_RATIO = 5 / 6;

/**
 * A row of Hearts: the photo and nickname of `member`, an `accessory`, `children`, then a `footer`
 * that takes the full width on a narrow screen.
 */
export function HeartCard({ member, accessory, footer, onPress, children }) {
  const isNarrow = useIsNarrow(INLINE_FOOTER_MIN_WIDTH);
  const photoWidth = useWindowDimensions().width * PHOTO_WIDTH_RATIO;
  const photoSize = { width: photoWidth, height: photoWidth / PHOTO_ASPECT_RATIO };
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Photo photo={member.photo} size="thumbnail" style={[styles.photo, photoSize]} />
        <View style={styles.details}>
          <Inline>
            <Text variant="subheading" weight="extraBold" style={styles.nickname}>
              {member.nickname}
            </Text>
            {accessory}
          </Inline>
          {children}
          {!isNarrow && footer}
        </View>
      </View>
      {isNarrow && footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
  row: { flexDirection: 'row', gap: 14 },
  photo: { borderRadius: radii.button },
  details: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  nickname: { flex: 1, minWidth: 0 },
});
