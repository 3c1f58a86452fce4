import { IsWithinLimit } from '../../../lib/validation';

export class CancellationForm {
  @IsWithinLimit('short')
  reason = '';
}
