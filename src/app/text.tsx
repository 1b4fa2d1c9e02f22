export { TextScreen as default } from '@/components/Text/TextScreen';
