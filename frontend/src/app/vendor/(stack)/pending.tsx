export { PendingApprovalScreen as default } from '@/components/accounts/PendingApprovalScreen';
