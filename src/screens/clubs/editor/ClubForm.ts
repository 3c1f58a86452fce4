import { HasLength, IsWithinLimit } from '../../../lib/validation';

export class ClubForm {
  @HasLength(3, 80, 'clubs.validation.name')
  name = '';

  @IsWithinLimit('description')
  description = '';

  regionId = '';

  photoUrl: string | null = null;

  isClosed = false;
}
