import { Satisfies } from '../../../lib/validation';
import { parseReading } from '../readingInput';

export class IntervalForm {
  isEnabled = true;

  @Satisfies<string, IntervalForm>(
    (text, { isEnabled }) => !isEnabled || (parseReading(text) ?? 0) > 0,
    'garage.validation.interval',
  )
  interval = '';
}
