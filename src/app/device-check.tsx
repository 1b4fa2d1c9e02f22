export { DeviceCheck as default } from '@/components/DeviceCheck/DeviceCheck';
