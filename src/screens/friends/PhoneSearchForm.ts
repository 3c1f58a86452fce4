import { parsePhone } from '../../lib/phones';
import { Satisfies } from '../../lib/validation';

export class PhoneSearchForm {
  @Satisfies<string>(text => parsePhone(text) !== null, 'common.validation.phone')
  phone = '';
}
