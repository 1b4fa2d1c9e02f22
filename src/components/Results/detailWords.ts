import type { Finding, Kept } from '@/engine/metadata';
import type { IconName } from '@/constants';

interface Words {
  icon: IconName;
  title: string;
}

export const findingWords: Record<Finding['kind'], Words> = {
  location: { icon: 'location-outline', title: 'Location' },
  camera: { icon: 'camera-outline', title: 'Camera' },
  date: { icon: 'calendar-outline', title: 'Date' },
  author: { icon: 'person-outline', title: 'Author' },
  preview: { icon: 'images-outline', title: 'Hidden preview' },
  video: { icon: 'videocam-outline', title: 'Embedded video' },
  other: { icon: 'pricetags-outline', title: 'Other' },
};

export const keptWords: Record<Kept | 'picture', Words & { detail: string }> = {
  picture: {
    icon: 'image-outline',
    title: 'The picture',
    detail: 'Anything that can be seen in it is still there.',
  },
  profile: {
    icon: 'color-palette-outline',
    title: 'Colour profile',
    detail: 'The colours need it. It no longer names a device.',
  },
  orientation: {
    icon: 'sync-outline',
    title: 'Orientation',
    detail: 'One tag that keeps the untouched pixels upright.',
  },
  animation: {
    icon: 'film-outline',
    title: 'Animation',
    detail: 'Every frame and its timing.',
  },
};
