import { ArrayNotEmpty, IsNotEmpty } from 'class-validator';

import type { VehicleType } from '../../../api/generated';
import { HasLength, IsWithinLimit, withMessage } from '../../../lib/validation';

const MAXIMUM_TITLE_LENGTH = 80;

export class TrackForm {
  @HasLength(3, MAXIMUM_TITLE_LENGTH, 'tracks.validation.title')
  title = '';

  @IsNotEmpty(withMessage('common.validation.required'))
  regionId = '';

  @ArrayNotEmpty(withMessage('common.validation.vehicleTypes'))
  vehicleTypes: VehicleType[] = [];

  @IsWithinLimit('description')
  description = '';
}

/** Some browsers save a GPX file as "name.gpx.xml". */
export function suggestTitle(fileName: string): string {
  const title = fileName.replace(/(\.(gpx|xml))+$/i, '').replace(/_+/g, ' ');
  return [...title].slice(0, MAXIMUM_TITLE_LENGTH).join('').trim();
}
