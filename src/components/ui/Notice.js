import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../i18n';
import { colors, radii, spacing, tones } from '../../theme';
import { Button } from './Button';
import { useAnnouncement } from './hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

/** A message that stays on screen. `tone` is a key of `tones`; `action` holds `Button` props. */
export function Notice({ tone = 'primary', icon, title, message, action, style, ...props }) {
  const { color, backgroundColor } = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, isAlert && styles.alert, { backgroundColor }, style]}
      {...props}
    >
      <View style={styles.line}>
        <Icon
          name={icon ?? ICONS[tone] ?? 'information-circle'}
          color={color}
          style={styles.icon}
        />
        <View style={styles.texts}>
          {title && (
            <Text weight="extraBold" color={color}>
              {title}
            </Text>
          )}
          {message && <Text color={color}>{message}</Text>}
        </View>
      </View>
      {action && <Button variant="surface" size="medium" {...action} />}
    </View>
  );
}

/** Shows the text of `error`, or nothing while it is null. */
export function ErrorNotice({ error, ...props }) {
  return error ? <Notice tone="danger" message={getErrorMessage(error)} {...props} /> : null;
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: 14, borderRadius: radii.button },
  alert: { borderWidth: 1.5, borderColor: colors.dangerBorder },
  line: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: 2 },
  texts: { flex: 1 },
});
