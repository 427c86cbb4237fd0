import type {
  Profile,
  SignInReply,
  SignInRequest,
} from '@food-delivery/domain';
import { http } from './http';

export async function openSignIn(request: SignInRequest): Promise<SignInReply> {
  return (await http.post<SignInReply>('/auth/sign-in', request)).data;
}

export async function closeSignIn(refreshToken: string): Promise<void> {
  await http.post('/auth/sign-out', { refreshToken });
}

export async function fetchProfile(): Promise<Profile> {
  return (await http.get<Profile>('/profile')).data;
}
