import { Banner } from '@/components/ui/Banner';
import { usePermissionRemedy } from '@/hooks/useAlertRemedies';

/** It can't be dismissed: it goes when notifications are allowed. */
export function PermissionBanner() {
  const remedy = usePermissionRemedy();
  return remedy && <Banner tone="waiting" icon="bell-off" {...remedy} />;
}
