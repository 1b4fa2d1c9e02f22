export { PreviewCompareScreen as default } from '@/components/ResultPreview/PreviewCompareScreen';
