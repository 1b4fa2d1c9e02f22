// Written from exiftool's tag names, apart from the app's own tables.
const standard =
  /^(IFD0|ExifIFD|GPS|IPTC|PNG|File|XMP-(exif(EX)?|tiff|aux|dc|xmp|photoshop|iptcCore|iptcExt))$/;

const names = {
  location:
    /^(GPS(Latitude|Longitude|Altitude)|City|State|Country|Location|Sub-location|Province-State|Country-PrimaryLocation\w+|Location(Created|Shown)(City|Sublocation))$/,
  camera:
    /^(Make|Model|HostComputer|SerialNumber|Lens|Lens(Make|Model|SerialNumber))$/,
  date: /^(DateTime(Original|Digitized)?|(Create|Modify|Metadata)Date|DateCreated|CreationTime|GPSDate(Stamp|Time)|Date(create|modify))$/,
  author:
    /^(Artist|XPAuthor|OwnerName|Creator|By-line|Author|Copyright(Notice)?|Rights|Credit)$/,
  caption:
    /^(UserComment|Comment|ImageDescription|DocumentName|XP(Comment|Title|Subject|Keywords)|Description|Title|Caption-Abstract|Headline|ObjectName|Keywords|Subject)$/,
};

const preview =
  /:(Thumbnail(Image|TIFF)|PreviewImage|Photoshop\w*Thumbnail|MPImage\d|DepthImage|C2paThumbnail\w+Data)$/;

const says = (kind: string, value: unknown) => {
  const text = String(value).replace(/[\s\0]/g, '');
  if (kind === 'location') return !/^(0|undef|)$/.test(text);
  if (kind !== 'date') return text !== '';
  // Unset clocks write zeros.
  return /(19|20)\d\d/.test(text) && !/^\d{4}:(00|\d\d:00)/.test(text);
};

/** The kinds of finding that one file's `readTags` calls for. */
export const taggedKinds = (tags: Record<string, unknown>): string[] => {
  const entries = Object.entries(tags).map(
    ([key, value]) => [...key.split(':').slice(-2), value] as const,
  );
  return [
    ...Object.entries(names)
      .filter(([kind, pattern]) =>
        entries.some(
          ([group, name, value]) =>
            standard.test(String(group)) &&
            pattern.test(String(name)) &&
            says(kind, value),
        ),
      )
      .map(([kind]) => kind),
    ...(Object.keys(tags).some((key) => preview.test(key)) ? ['preview'] : []),
  ];
};
