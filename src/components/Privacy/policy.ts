export interface PolicyPart {
  title?: string;
  /** A paragraph, or a list. */
  blocks: (string | string[])[];
}

/** docs/privacy-policy.md says the same, word for word; a test holds them together. */
export const policy: PolicyPart[] = [
  {
    blocks: [
      'The app has no accounts and no server. Your photos, scans and recognised text are processed on your device, and the app never uploads them. They leave it only when you save or share them.',
    ],
  },
  {
    title: 'What the app stores',
    blocks: [
      'In its own private storage, it keeps:',
      [
        'your current selection, with its edits and settings, until you process or discard it;',
        'a copy of each photo that you pick, scan or share into the app, with whatever metadata that had and whatever you covered;',
        'thumbnails, results and recognised text;',
        'previews of results, as temporary files;',
        'file names, sizes, settings, your presets and the time of each job;',
        'when each photo was taken, and whether it had a location.',
      ],
      'It keeps your last 20 jobs, and older ones whose scans you have not yet saved or shared. Copies of photos in finished jobs are deleted, oldest first, once they take more than 200 MB; the newest job keeps its copies until you have saved its results. You can delete them sooner in App settings.',
      'The places and camera details that it finds are shown to you, and are not written to the history or to any log. App data is left out of cloud backups.',
      'Clear job history deletes your jobs and your selection, with all of their files, previews and other temporary copies. Removing the app also deletes your settings and presets.',
    ],
  },
  {
    title: 'Permissions',
    blocks: [
      [
        'Camera: for scanning paper.',
        'Adding to the photo library: for Save to gallery.',
      ],
      'Photos are chosen in the system’s picker or shared from another app, so the app sees only those that you give it.',
    ],
  },
  {
    title: 'Google ML Kit',
    blocks: [
      'On phones, text is recognised by Google’s ML Kit, on the device. Your images and their text are not sent to Google, but ML Kit does send Google usage metrics: the device’s make, model and system version, the app’s name and version, an identifier, timings, image format and size, and error codes. The phone app therefore cannot promise that it makes no network traffic.',
      'Google lists them at https://developers.google.com/ml-kit/android-data-disclosure.',
      'The browser build has no ML Kit, and requests nothing but its own files.',
    ],
  },
  {
    title: 'Ads and purchases',
    blocks: ['No ad network or store is connected.'],
  },
];
