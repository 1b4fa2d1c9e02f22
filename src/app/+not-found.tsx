export { GoHome as default } from '@/components/Shell/GoHome';
