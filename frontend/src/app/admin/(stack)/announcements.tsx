export { AnnouncementComposerScreen as default } from '@/components/announcements/AnnouncementComposerScreen';
