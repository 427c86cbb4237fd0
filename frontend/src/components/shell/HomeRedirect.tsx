import { Redirect } from 'expo-router';
import { useProfile } from '@/hooks/useAccount';

/** Sends each role to its orders, and nobody to Sign-in. */
export function HomeRedirect() {
  const profile = useProfile();
  if (!profile) return <Redirect href="/sign-in" />;
  return (
    <Redirect
      href={profile.role === 'admin' ? '/admin/orders' : '/vendor/orders'}
    />
  );
}
