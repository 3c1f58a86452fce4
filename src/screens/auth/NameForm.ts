import { HasLength } from '../../lib/validation';

export class NameForm {
  @HasLength(1, 60, 'auth.name.invalid')
  name = '';
}
