export { Shell as default } from '@/components/Shell/Shell';

// A link straight to a job still has Home behind it.
export const unstable_settings = { anchor: 'index' };
