import { IsDefined } from 'class-validator';

import type { ReportReason } from '../api/generated';
import { IsWithinLimit, withMessage } from '../lib/validation';

export class ReportForm {
  @IsDefined(withMessage('profile.report.reasonRequired'))
  reason!: ReportReason;

  @IsWithinLimit('message')
  comment = '';
}
