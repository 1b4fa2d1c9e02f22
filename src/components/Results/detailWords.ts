import type { Finding, KeptPart } from '@/engine/metadata';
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
  caption: { icon: 'chatbox-outline', title: 'Captions and comments' },
  preview: { icon: 'images-outline', title: 'Hidden preview' },
  video: { icon: 'videocam-outline', title: 'Embedded video' },
  other: { icon: 'pricetags-outline', title: 'Other' },
};

export const keptWords: Record<
  KeptPart | 'picture' | 'webpData',
  Words & { detail: string }
> = {
  picture: {
    icon: 'image-outline',
    title: 'The picture',
    detail: 'Anything that can be seen in it is still there.',
  },
  webpData: {
    icon: 'copy-outline',
    title: "The original's picture data",
    detail:
      'A WebP’s is copied whole, with anything planted inside it. A new size or format replaces it.',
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
  density: {
    icon: 'print-outline',
    title: 'Print density',
    detail: 'The DPI that you chose.',
  },
  padding: {
    icon: 'add-circle-outline',
    title: 'Blank padding',
    detail: 'Zeros that bring the file up to your minimum size.',
  },
};

export const spareBytesWords = {
  icon: 'eye-off-outline',
  title: 'Hidden data',
  detail: 'Bytes inside the picture data that draw nothing, and can hold text.',
} satisfies Words & { detail: string };
