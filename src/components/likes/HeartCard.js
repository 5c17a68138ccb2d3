import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Card, Inline, Photo, Text } from '../ui';

const PHOTO_WIDTH_RATIO = 0.26;
const PHOTO_ASPECT_RATIO = 5 / 6;

/** A row of Hearts: the photo and nickname of `member`, an `accessory`, then `children`. */
export function HeartCard({ member, accessory, onPress, children }) {
  const photoWidth = useWindowDimensions().width * PHOTO_WIDTH_RATIO;
  const photoSize = { width: photoWidth, height: photoWidth / PHOTO_ASPECT_RATIO };
  return (
    <Card onPress={onPress} style={styles.card}>
      <Photo photo={member.photo} size="thumbnail" style={[styles.photo, photoSize]} />
      <View style={styles.details}>
        <Inline>
          <Text variant="subheading" weight="extraBold" style={styles.nickname}>
            {member.nickname}
          </Text>
          {accessory}
        </Inline>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, padding: 14 },
  photo: { borderRadius: radii.button },
  details: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  nickname: { flex: 1 },
});
