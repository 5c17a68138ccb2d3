import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { normalizeText } from '../../utils/text';
import { createLengthRules } from '../../utils/validation';
import { Button } from './Button';
import { confirmDiscard } from './dialogs';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { FormTextField } from './TextField';

/**
 * A sheet that edits one text of `min` to `max` graphemes; mount it to open it. It calls `onClose`
 * once `onSave(text)` has resolved, and shows the error if that rejects. `children` precede
 * the field.
 */
export function TextEditSheet({ title, label, initialText, min, max, onSave, onClose, children }) {
  const { t } = useTranslation();
  const [error, setError] = useState(null);
  const { control, handleSubmit, formState } = useForm({ defaultValues: { text: initialText } });
  const { isDirty, isSubmitting } = formState;

  async function saveText({ text }) {
    setError(null);
    try {
      await onSave(normalizeText(text));
      onClose();
    } catch (saveError) {
      setError(saveError);
    }
  }

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet isVisible title={title} isDismissible={false} onClose={requestClose}>
      {children}
      <FormTextField
        control={control}
        name="text"
        rules={createLengthRules({ min, max })}
        label={label}
        maxCount={max}
        multiline
      />
      <ErrorNotice error={error} />
      <Button
        label={t('actions.save')}
        requiresConnection
        isLoading={isSubmitting}
        onPress={() => handleSubmit(saveText)()}
      />
    </Sheet>
  );
}
