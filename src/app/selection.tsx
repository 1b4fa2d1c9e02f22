export { SelectionScreen as default } from '@/components/Selection/SelectionScreen';
