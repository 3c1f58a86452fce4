import { IsWithinLimit } from '../../lib/validation';

export class EmergencyContactForm {
  @IsWithinLimit('short')
  emergencyContact = '';
}
