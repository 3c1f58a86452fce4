import { Min } from 'class-validator';

import { IsWithinLimit, withMessage } from '../../../lib/validation';

export class PlaceReviewForm {
  @Min(1, withMessage('places.validation.stars'))
  stars = 0;

  @IsWithinLimit('message')
  text = '';
}
