import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateReport } from '../../api/reports';
import { limits } from '../../utils/limits';
import { normalizeText } from '../../utils/text';
import { createLengthRules } from '../../utils/validation';
import {
  Button,
  ChoiceGroup,
  confirmDiscard,
  ErrorNotice,
  FormTextField,
  Notice,
  SelectField,
  Sheet,
} from '../ui';

const REASONS = ['money_request', 'harassment', 'sexual_content', 'fake_profile', 'spam', 'other'];
const { noteMaxLength } = limits.report;
const NOTE_RULES = createLengthRules({ max: noteMaxLength });

/** The list of reasons, which folds into one line once chosen, so that Submit comes into view. */
function ReasonField({ value, onChange }) {
  const { t } = useTranslation('safety');
  const label = t('report.reasonLabel');
  if (value) {
    return (
      <SelectField label={label} value={t(`reasons.${value}`)} onPress={() => onChange(null)} />
    );
  }
  const options = REASONS.map((reason) => ({ value: reason, label: t(`reasons.${reason}`) }));
  return (
    <ChoiceGroup
      label={label}
      hint={t('report.privacyHint')}
      layout="list"
      options={options}
      onChange={onChange}
    />
  );
}

/** Mount it to open it. */
export function ReportSheet({ target: { context, targetRef }, onSent, onClose }) {
  const { t } = useTranslation('safety');
  const createReport = useCreateReport();
  const { control, handleSubmit } = useForm({ defaultValues: { reason: null, note: '' } });
  const [reason, note] = useWatch({ control, name: ['reason', 'note'] });

  function sendReport() {
    const report = { context, targetRef, reason, note: normalizeText(note) };
    createReport.mutate(report, { onSuccess: onSent });
  }

  async function requestClose() {
    if (!note || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      title={t(`report.titles.${context}`)}
      isDismissible={!reason && !note}
      onClose={requestClose}
    >
      <Controller
        control={control}
        name="reason"
        render={({ field }) => <ReasonField value={field.value} onChange={field.onChange} />}
      />
      {reason === 'money_request' && <Notice tone="warning" message={t('report.moneyAdvice')} />}
      {reason && (
        <>
          <FormTextField
            control={control}
            name="note"
            rules={NOTE_RULES}
            label={t('report.noteLabel')}
            placeholder={t('report.notePlaceholder')}
            maxCount={noteMaxLength}
            multiline
          />
          <ErrorNotice error={createReport.error} />
          <Button
            label={t('report.submit')}
            requiresConnection
            isLoading={createReport.isPending}
            onPress={() => handleSubmit(sendReport)()}
          />
        </>
      )}
    </Sheet>
  );
}
