/** What only a person can judge, in the app's own screens. */
export interface Observation {
  title: string;
  instruction: string;
}

export const observations: Observation[] = [
  {
    title: 'The preview follows a swipe',
    instruction:
      'Compress five photos and press Continue. Swipe the picture, slowly and then quickly. It rests on one photo, which the caption counts. On iOS only a swipe from the edge goes back.',
  },
  {
    title: 'The preview changes without a blink',
    instruction:
      'There, tap several limits. The last picture stays until the next is drawn. Tap it, then pinch and double-tap: Before and After show the same spot.',
  },
  {
    title: 'A field takes every key',
    instruction:
      'Type 20 into At least. It reads 20, and stays above the keyboard.',
  },
  {
    title: 'A sheet stands above the keyboard',
    instruction:
      'Open Resize, choose Exact W×H and type a width and a height. Both stay in view, and the sheet comes down with the keyboard.',
  },
  {
    title: 'A sheet closes, and the screen stays',
    instruction:
      'Open Resize and tap the picture above it. On Android, open it again and go back.',
  },
  {
    title: 'A cover lies where it was drawn',
    instruction:
      'Press Edit, then Cover. Zoom with two fingers, drag over a word, and move the box and its corners. After Done the preview hides that word. Android’s back swipe draws no box.',
  },
  {
    title: 'A long list of results scrolls',
    instruction:
      'Process 30 photos and scroll quickly. Each row shows its own picture.',
  },
  {
    title: 'The camera outlines a page',
    instruction:
      'Scan a sheet on a table. The outline lies on its edges, and the scan is upright.',
  },
  {
    title: 'Photos can be shared into the app',
    instruction:
      'Android only. Share two photos from the gallery to this app. Both are selected.',
  },
];
