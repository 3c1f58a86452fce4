import { ArrayNotEmpty } from 'class-validator';

import type { JobCode, ServiceEntryDetail } from '../../../api/generated';
import { type CalendarDate, getToday } from '../../../lib/dates';
import { formatAmount, formatNumber, parseMoney } from '../../../lib/numbers';
import { IsMoney, IsWithinLimit, Satisfies, withMessage } from '../../../lib/validation';
import { JOB_CODES } from '../jobTypes';
import { IsReading, parseReading } from '../readingInput';

export type EntryFields = Omit<ServiceEntryDetail, 'id' | 'vehicleId'>;

/** The entry's values, as typed. */
export class ServiceEntryForm {
  @Satisfies<string>(date => date <= getToday(), 'garage.validation.futureDate')
  date: CalendarDate = '';

  @IsReading()
  reading = '';

  @ArrayNotEmpty(withMessage('garage.validation.jobs'))
  jobCodes: JobCode[] = [];

  @IsMoney()
  cost = '';

  @IsWithinLimit('short')
  note = '';
}

export function toEntryForm({
  date,
  reading,
  jobCodes,
  cost,
  note,
}: EntryFields): ServiceEntryForm {
  return {
    date,
    reading: formatNumber(reading),
    jobCodes,
    cost: cost > 0 ? formatAmount(cost) : '',
    note,
  };
}

/** Converts a form that has passed validation. */
export function toEntryFields(form: ServiceEntryForm): EntryFields {
  return {
    date: form.date,
    reading: parseReading(form.reading)!,
    jobCodes: JOB_CODES.filter(code => form.jobCodes.includes(code)),
    cost: parseMoney(form.cost) ?? 0,
    note: form.note.trim(),
  };
}
