import type { PasswordChange, PasswordCheck } from '@food-delivery/domain';
import { PasswordField } from '../../input/fields';

export class PasswordChangeDto implements PasswordChange {
  @PasswordField()
  current_password!: string;

  @PasswordField()
  new_password!: string;
}

export class PasswordCheckDto implements PasswordCheck {
  @PasswordField()
  password!: string;
}
