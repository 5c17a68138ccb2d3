import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeFrame } from '../../src/components/meetups/DateTimeFrame';
import { Card, Field } from '../../src/components/ui';
import { colors, fonts, radii, sizes, spacing } from '../../src/theme';
import { formatWithPattern } from '../../src/utils/dates';

const DATE_PATTERN = 'yyyy-MM-dd';
const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: sizes.mainButton,
  padding: spacing.md,
  border: `1.5px solid ${colors.outline}`,
  borderRadius: radii.button,
  backgroundColor: colors.surface,
  color: colors.text,
  fontFamily: fonts.medium,
  fontSize: 22,
};

/** The browser's date and time inputs, in Korean time, in place of the phone's pickers. */
export function DateTimeDialog({ value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { t } = useTranslation('meetups');
  const [parts, setParts] = useState({
    date: formatWithPattern(value, DATE_PATTERN),
    time: formatWithPattern(value, 'HH:mm'),
  });

  function renderInput(type, props) {
    const label = t(`dateTime.${type}`);
    const handleChange = ({ target }) =>
      setParts({ ...parts, [type]: target.value || parts[type] });
    return (
      <Field label={label}>
        <input
          type={type}
          aria-label={label}
          defaultValue={parts[type]}
          onChange={handleChange}
          style={INPUT_STYLE}
          {...props}
        />
      </Field>
    );
  }

  return (
    <DateTimeFrame
      value={new Date(`${parts.date}T${parts.time}+09:00`)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <Card style={{ marginHorizontal: spacing.gutter }}>
        {renderInput('date', {
          min: formatWithPattern(minimumDate, DATE_PATTERN),
          max: formatWithPattern(maximumDate, DATE_PATTERN),
        })}
        {renderInput('time', { step: 300 })}
      </Card>
    </DateTimeFrame>
  );
}
