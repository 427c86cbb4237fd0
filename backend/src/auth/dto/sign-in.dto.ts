import type { SignInRequest } from '@food-delivery/domain';
import { BooleanField, EmailField, PasswordField } from '../../input/fields';

export class SignInDto implements SignInRequest {
  @EmailField()
  email!: string;

  @PasswordField()
  password!: string;

  @BooleanField({
    optional: true,
    description:
      'Answer 404 for an unknown e-mail address, instead of creating a vendor',
  })
  existing_only?: boolean;
}
