import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import { FONTS } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/DeviceDateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  themeName,
  onChange,
}: DateTimePickerProps): ReactElement {
  const inputFormat = INPUT_FORMATS[mode];
  return (
    <input
      type={mode}
      aria-label={mode === 'date' ? 'Date' : 'Time'}
      defaultValue={lightFormat(value, inputFormat)}
      min={minimumDate && lightFormat(minimumDate, inputFormat)}
      onChange={({ target }) => target.value && onChange(parse(target.value, inputFormat, value))}
      style={{
        colorScheme: themeName,
        font: `18px ${FONTS.regular}`,
        padding: 14,
        border: '1px solid gray',
        borderRadius: 12,
      }}
    />
  );
}
