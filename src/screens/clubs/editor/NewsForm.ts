import { IsWithinLimit, Satisfies } from '../../../lib/validation';

export class NewsForm {
  @IsWithinLimit('description')
  @Satisfies<string, NewsForm>(
    (text, { photoUrls }) => text.trim() !== '' || photoUrls.length > 0,
    'clubs.validation.emptyNews',
  )
  text = '';

  photoUrls: string[] = [];
}
