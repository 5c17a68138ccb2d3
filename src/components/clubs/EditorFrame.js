import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import {
  Button,
  ErrorNotice,
  Header,
  QueryView,
  Screen,
  showToast,
  useUnsavedChangesGuard,
} from '../ui';

/**
 * The screen around a react-hook-form `form`. Its button validates, runs the mutation `save` with
 * the values, and calls `onSaved(result)`. Leaving with changes asks first.
 */
export function EditorFrame({ title, submitLabel, form, save, onSaved, children }) {
  const { t } = useTranslation('clubs');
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
  const announceErrors = () => showToast(t('editor.invalid'), { tone: 'error' });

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

/** Renders `children(data)`, a whole screen, once `query` has data, and a frame until then. */
export function EditorLoader({ title, query, children }) {
  // A failed refetch must not unmount a form with typed text.
  if (query.data) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryView query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
