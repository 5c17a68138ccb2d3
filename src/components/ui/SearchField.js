import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';
import { Inline } from './Stack';

/** `label` is also the placeholder. `accessory` sits at the end while the field is empty. */
export function SearchField({ label, value, onChangeText, accessory, style, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <Inline style={[styles.field, style]}>
      <Icon name="search" color="textMuted" />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <Button
          label={t('actions.clear')}
          variant="plain"
          size="medium"
          onPress={() => onChangeText('')}
        />
      ) : (
        accessory
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    ...shadows.control,
  },
  input: { flex: 1 },
});
