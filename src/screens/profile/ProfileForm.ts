import { NameForm } from '../auth/NameForm';

export class ProfileForm extends NameForm {
  avatarUrl: string | null = null;
}
