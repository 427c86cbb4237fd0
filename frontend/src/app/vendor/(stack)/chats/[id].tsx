export { ChatThreadScreen as default } from '@/components/chat/ChatThreadScreen';
