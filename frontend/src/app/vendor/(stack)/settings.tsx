export { StoreSettingsScreen as default } from '@/components/stores/StoreSettingsScreen';
