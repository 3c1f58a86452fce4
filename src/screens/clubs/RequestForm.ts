import { HasLength } from '../../lib/validation';

export class RequestForm {
  @HasLength(0, 1_000, 'clubs.validation.note')
  note = '';
}
