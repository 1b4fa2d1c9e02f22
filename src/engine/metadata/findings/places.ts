import type { Places } from './evidence';

/** From the street outwards. */
export const address: Places[] = [
  { xmp: ['Iptc4xmpCore:Location', 'Sublocation'], iptc: [92, 27] },
  { xmp: ['City'], iptc: [90] },
  { xmp: ['photoshop:State', 'ProvinceState'], iptc: [95] },
  { xmp: ['Country', 'CountryName'], iptc: [101, 100] },
];

/** The surest first. IPTC keeps the time apart from its day. */
export const taken: (Places & { time?: Places })[] = [
  { exif: [0x9003], xmp: ['DateTimeOriginal', 'DateCreated'] },
  { iptc: [55], time: { iptc: [60] } },
  { exif: [0x9004], xmp: ['DateTimeDigitized', 'CreateDate'] },
  { iptc: [62], time: { iptc: [63] } },
  { png: ['creation time'] },
];

export const places = {
  make: { exif: [0x10f], xmp: ['tiff:Make', 'exif:Make'] },
  model: { exif: [0x110], xmp: ['tiff:Model', 'exif:Model'] },
  device: { exif: [0x13c], png: ['source'] },
  serial: { exif: [0xa431, 0xc62f], xmp: ['(?:Body|Camera)?SerialNumber'] },
  lensMake: { exif: [0xa433], xmp: ['LensMake'] },
  lens: { exif: [0xa434], xmp: ['LensModel', 'aux:Lens'] },
  lensSerial: { exif: [0xa435], xmp: ['LensSerialNumber'] },

  changed: {
    exif: [0x132],
    xmp: ['ModifyDate', 'DateTime', 'MetadataDate'],
    // ImageMagick's dates are those of the file that it read.
    png: ['tIME', 'modify-date', 'date:modify', 'create-date', 'date:create'],
  },
  zone: { exif: [0x9010, 0x9011, 0x9012] },

  author: {
    exif: [0x13b, 0x9c9d, 0xa430],
    xmp: ['creator', 'Artist', '(?:Camera)?OwnerName'],
    iptc: [80],
    png: ['author'],
  },
  rights: {
    exif: [0x8298],
    xmp: ['rights', 'Credit'],
    iptc: [116, 110],
    png: ['copyright'],
  },
  contact: { xmp: ['Ci(?:Adr|Email|Tel)\\w+'], iptc: [118] },

  caption: {
    exif: [0x9286, 0x10e, 0x9c9c, 0x9c9b, 0x9c9f, 0x10d],
    xmp: ['UserComment', 'dc:description', 'dc:title', 'Headline'],
    iptc: [120, 105, 5],
    png: ['comment', 'description', 'title'],
  },
  keywords: { exif: [0x9c9e], xmp: ['dc:subject'], iptc: [25] },
  people: { xmp: ['PersonInImage', 'PersonDisplayName', 'mwg-rs:Name'] },

  software: {
    exif: [0x131],
    xmp: ['CreatorTool', 'Software'],
    png: ['software'],
  },
} satisfies Record<string, Places>;
