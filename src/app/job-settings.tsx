export { JobSettingsScreen as default } from '@/components/JobSettings/JobSettingsScreen';
