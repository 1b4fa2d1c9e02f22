export { PrivacyPolicy as default } from '@/components/Privacy/PrivacyPolicy';
