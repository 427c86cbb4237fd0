export { ItemEditorScreen as default } from '@/components/menu/ItemEditorScreen';
