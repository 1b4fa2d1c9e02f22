export { AppSettingsScreen as default } from '@/components/AppSettings/AppSettingsScreen';
