import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button } from './Button';
import { Header } from './Header';
import { useUnsavedChangesGuard } from './hooks/useUnsavedChangesGuard';
import { ErrorNotice } from './Notice';
import { Screen } from './Screen';
import { showToast } from './toast';

/**
 * The screen around a react-hook-form `form`. Its button validates, runs the mutation `save` with
 * the values, and calls `onSaved(result)`. Leaving with changes asks first.
 */
export function EditorFrame({ title, submitLabel, form, save, onSaved, children }) {
  const { t } = useTranslation();
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

  function saveValues(values) {
    Keyboard.dismiss();
    save.mutate(values, {
      onSuccess(result) {
        allowLeave();
        onSaved(result);
      },
    });
  }

  // The invalid field may be scrolled out of view.
  const announceErrors = () => showToast(t('validation.invalidForm'), { tone: 'error' });

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label={submitLabel}
        isLoading={save.isPending}
        requiresConnection
        onPress={form.handleSubmit(saveValues, announceErrors)}
      />
    </>
  );

  return (
    <Screen
      scroll
      header={<Header title={title} />}
      footer={footer}
      isFooterRaised
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
