export { SupportInboxScreen as default } from '@/components/chat/SupportInboxScreen';
