import { ArrayNotEmpty } from 'class-validator';

import { IsWithinLimit, withMessage } from '../../../lib/validation';

export class StoryForm {
  @ArrayNotEmpty(withMessage('stories.editor.photosRequired'))
  photoUrls: string[] = [];

  @IsWithinLimit('message')
  caption = '';

  tripId: string | null = null;
}
