import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeFrame } from '../../src/components/meetups/DateTimeFrame';
import { getSeoulHour } from '../../src/components/meetups/schedule';
import { Card, Chip, Field, Inline } from '../../src/components/ui';
import { colors, fonts, radii, sizes, spacing } from '../../src/theme';
import { formatTime, formatWithPattern } from '../../src/utils/dates';

const DATE_PATTERN = 'yyyy-MM-dd';
const SUGGESTED_DAY_COUNTS = [1, 2, 3, 4, 5, 6];
const SUGGESTED_HOURS = [10, 12, 14, 18];
const LABELS = { ko: { date: '날짜', time: '시간' }, en: { date: 'Date', time: 'Time' } };
const PATTERNS = { date: DATE_PATTERN, time: 'HH:mm' };
const FORMATTERS = { date: (date) => formatWithPattern(date, 'do EEE'), time: formatTime };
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
  const { language } = useTranslation().i18n;
  const [parts, setParts] = useState({
    date: formatWithPattern(value, DATE_PATTERN),
    time: formatWithPattern(value, PATTERNS.time),
  });

  const days = SUGGESTED_DAY_COUNTS.map((dayCount) =>
    getSeoulHour(minimumDate, { dayCount, hours: 0 }),
  );
  const times = SUGGESTED_HOURS.map((hours) => getSeoulHour(value, { dayCount: 0, hours }));

  function renderInput(type, suggestions, props) {
    const label = LABELS[language][type];
    const handleChange = ({ target }) =>
      setParts({ ...parts, [type]: target.value || parts[type] });
    return (
      <Field label={label}>
        <input
          type={type}
          aria-label={label}
          value={parts[type]}
          onChange={handleChange}
          style={INPUT_STYLE}
          {...props}
        />
        <Inline wrap>
          {suggestions.map((date) => (
            <Chip
              key={date.getTime()}
              label={FORMATTERS[type](date)}
              tone="neutral"
              isSelected={formatWithPattern(date, PATTERNS[type]) === parts[type]}
              onPress={() =>
                setParts({ ...parts, [type]: formatWithPattern(date, PATTERNS[type]) })
              }
              style={{ flexGrow: 1 }}
            />
          ))}
        </Inline>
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
        {renderInput('date', days, {
          min: formatWithPattern(minimumDate, DATE_PATTERN),
          max: formatWithPattern(maximumDate, DATE_PATTERN),
        })}
        {renderInput('time', times, { step: 300 })}
      </Card>
    </DateTimeFrame>
  );
}
