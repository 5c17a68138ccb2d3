import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Text, Touchable } from '../ui';

/** More for a post or comment in a list. `label` tells a screen reader whose content it belongs to. */
export function MoreButton({ label, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Text color="textMuted" isScalable={false}>
        {t('actions.more')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.xs,
  },
});
