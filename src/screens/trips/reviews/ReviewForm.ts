import { Min } from 'class-validator';

import { IsWithinLimit, withMessage } from '../../../lib/validation';

export class ReviewForm {
  @Min(1, withMessage('trips.validation.stars'))
  stars = 0;

  @IsWithinLimit('message')
  text = '';
}
