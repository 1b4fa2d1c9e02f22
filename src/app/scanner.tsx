export { Scanner as default } from '@/components/Scanner/Scanner';
