export { EditorScreen as default } from '@/components/Editor/EditorScreen';
