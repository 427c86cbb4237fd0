import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/States';
import { useText } from '@/hooks/useText';
import { Doorway } from './Doorway';

export function NotFoundScreen() {
  const { common } = useText();
  return (
    <Doorway>
      <EmptyState
        icon="search"
        {...common.notFound}
        action={{ label: common.goHome, onPress: () => router.replace('/') }}
      />
    </Doorway>
  );
}
