export { JobScreen as default } from '@/components/Job/JobScreen';
