import {
  LIMITS,
  parsePhone,
  type NewAdmin,
  type Parser,
  type ProfileChanges,
} from '@food-delivery/domain';
import {
  BooleanField,
  EmailField,
  ParsedField,
  PasswordField,
  PhoneField,
  TextField,
} from '../../input/fields';

/** A profile starts with no phone number, and can go back to none. */
const parsePhoneOrNone: Parser<string> = (typed) =>
  typed.trim() === '' ? { ok: true, value: '' } : parsePhone(typed);

export class ProfileChangesDto implements ProfileChanges {
  @TextField(LIMITS.personName, { optional: true })
  full_name?: string;

  @EmailField({ optional: true })
  email?: string;

  @ParsedField(parsePhoneOrNone, { optional: true, example: '(649) 231-1234' })
  phone?: string;

  @TextField(500, { optional: true, nullable: true })
  push_token?: string | null;

  @BooleanField({ optional: true })
  notif_orders?: boolean;

  @BooleanField({ optional: true })
  notif_chat?: boolean;
}

class PersonDto {
  @TextField(LIMITS.personName)
  full_name!: string;

  @EmailField()
  email!: string;
}

export class NewAdminDto extends PersonDto implements NewAdmin {
  @PasswordField()
  password!: string;
}

export class NewCustomerDto extends PersonDto {
  @PhoneField()
  phone!: string;
}
