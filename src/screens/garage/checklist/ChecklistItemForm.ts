import { HasLength } from '../../../lib/validation';

export class ChecklistItemForm {
  @HasLength(1, 80, 'garage.validation.name')
  label = '';
}
