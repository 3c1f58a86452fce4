import { HasLength, textLimits } from '../../lib/validation';

export class ReasonForm {
  @HasLength(1, textLimits.short, 'moderation.reason.invalid')
  reason = '';
}
