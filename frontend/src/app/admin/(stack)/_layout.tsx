export { AdminStack as default } from '@/components/shell/AdminStack';
