import { TextField } from '../../input/fields';

export class RefreshTokenDto {
  @TextField(2000)
  refreshToken!: string;
}
