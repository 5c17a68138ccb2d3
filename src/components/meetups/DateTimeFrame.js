import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDateTime } from '../../utils/dates';
import { Button, FullScreenModal, Text } from '../ui';

/** The screen around date and time pickers, with the chosen `value` in words above its button. */
export function DateTimeFrame({ value, onConfirm, onCancel, children }) {
  const { t } = useTranslation('meetups');
  const footer = (
    <>
      <Text aria-live="polite" variant="heading" color="primaryText" align="center">
        {formatDateTime(value)}
      </Text>
      <Button label={t('dateTime.confirm')} onPress={() => onConfirm(value)} />
    </>
  );
  return (
    <FullScreenModal
      scroll
      isFooterRaised
      title={t('editor.startsAt')}
      footer={footer}
      contentStyle={styles.content}
      onClose={onCancel}
    >
      {children}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  // The iOS pickers are 320 pt wide.
  content: { paddingHorizontal: 0 },
});
