import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';

import { type CalendarDate, formatDate, getToday } from '../../lib/dates';
import { MonthGrid } from '../MonthGrid';
import { Sheet } from '../Sheet';
import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  /** Empty until the user chooses. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [month, setMonth] = useState('');

  function openSheet(): void {
    setMonth((value || minimumDate || getToday()).slice(0, 7));
    setIsOpen(true);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={Calendar}
        valueText={value && formatDate(value)}
        onPress={openSheet}
      />
      <Sheet title={fieldProps.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <MonthGrid
          month={month}
          onChangeMonth={setMonth}
          selectedDate={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelectDate={date => {
            onChange(date);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
