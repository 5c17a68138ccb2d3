import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../i18n';
import { discardMessages, retryMessage } from '../../../realtime/outbox';
import { spacing } from '../../../theme';
import { Button, Inline, Stack, Text } from '../../ui';

const FINAL_CODES = ['chat_closed', 'not_found', 'invalid_input', 'id_conflict'];

export function FailedMessageNotice({ message: { id, errorCode } }) {
  const { t } = useTranslation('chat');
  return (
    <Stack gap="xs" style={styles.notice}>
      <Text role="alert" color="danger" align="right">
        {t('status.failed', { reason: getErrorMessage({ code: errorCode }) })}
      </Text>
      <Inline wrap style={styles.buttons}>
        <Button
          label={t('common:actions.delete')}
          variant="surface"
          size="pill"
          onPress={() => discardMessages((message) => message.id === id)}
        />
        {!FINAL_CODES.includes(errorCode) && (
          <Button
            label={t('status.resend')}
            icon="refresh"
            variant="secondary"
            size="pill"
            requiresConnection
            onPress={() => retryMessage(id)}
          />
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs },
  buttons: { justifyContent: 'flex-end' },
});
