export { CompareScreen as default } from '@/components/Compare/CompareScreen';
