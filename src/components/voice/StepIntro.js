import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../theme';
import { Icon, Stack, Text, useAnnouncement, useIsShortScreen } from '../ui';

// On a shorter screen the badge would push the next steps out of view.
const BADGE_MIN_HEIGHT = 640;

/** A centered `title` and `message` under a round badge that holds `icon` or `children`. */
export function StepIntro({ icon, tone = 'primary', title, message, children }) {
  const size = useIsShortScreen() ? 88 : 132;
  const hasBadge = !useIsShortScreen(BADGE_MIN_HEIGHT);
  const { color, backgroundColor } = tones[tone];
  useAnnouncement(title);
  return (
    <Stack gap="sm" style={styles.intro}>
      {hasBadge && (
        <View aria-hidden style={[styles.badge, { width: size, height: size, backgroundColor }]}>
          {children ?? <Icon name={icon} size={size * 0.46} color={color} />}
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: spacing.sm },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
});
