import sharp from 'sharp';

/** The drawing as a camera sees it: under a warm lamp, with grain and a hard shadow. */
export const photographed = (
  drawing: string,
  { grain = 0.08, scale = 1 } = {},
) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
      <linearGradient id="falloff" x2="1" y2="1"><stop stop-color="#f0e4c8"/><stop offset="1" stop-color="#a89c84"/></linearGradient>
      <filter id="soft"><feGaussianBlur stdDeviation="4"/></filter>
      <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.7"/></filter>
      <rect width="600" height="800" fill="#fff"/>${drawing}
      <rect width="600" height="800" fill="url(#falloff)" style="mix-blend-mode:multiply"/>
      <path d="M700 420L380 540L330 900H700z" opacity="0.4" filter="url(#soft)"/>
      <rect width="600" height="800" filter="url(#grain)" opacity="${grain}"/>
    </svg>`),
    { density: 72 * scale },
  );

/** Where `shadedPage` shows each thing. */
export const spots = {
  paper: [30, 30],
  shadow: [560, 760],
  blueInk: [300, 402],
  redInk: [450, 702],
  pencil: [150, 600],
  greenPhoto: [180, 160],
  darkPanel: [420, 120],
  whitePrint: [420, 201],
};

export const shadedPage = () =>
  photographed(`
    <rect x="80" y="80" width="200" height="160" fill="#4a9a50"/>
    <rect x="320" y="80" width="200" height="160" fill="#555"/>
    <rect x="340" y="200" width="160" height="3" fill="#fff"/>
    <rect x="80" y="400" width="440" height="5" fill="#2030b0"/>
    <rect x="80" y="600" width="440" height="1" fill="#aaa"/>
    <rect x="80" y="700" width="440" height="5" fill="#c02020"/>`);

/** Two words of handwriting from (150, 270) to (440, 330), among other things. */
export const signedSheet = (clutter = '', pen = '#203090') =>
  photographed(`${clutter}
    <path d="M150 330l20-60 15 60 15-40 15 40 15-30 15 30 20-30M310 330l15-60 15 60 20-35 20 35 20-35 40 30" fill="none" stroke="${pen}" stroke-width="2"/>`);

const words =
  'island letter morning corner family river garden station little answer school yellow doctor silver number basket button'.split(
    ' ',
  );

export const textLines = (count: number): string[] =>
  Array.from({ length: count }, (_, line) =>
    Array.from(
      { length: 7 },
      (_, word) => words[(line * 5 + word * (1 + (line % 7))) % words.length],
    ).join(' '),
  );

/** Lines of print for `photographed`, 26 pixels apart from `top` down. */
export const print = (colour: string, top: number, count: number): string =>
  textLines(count)
    .map(
      (line, at) =>
        `<text x="60" y="${top + 26 * at}" font-size="17" font-family="sans-serif" fill="${colour}">${line}</text>`,
    )
    .join('');

/** A head and shoulders, 200 by 260, whose cheek is at (75, 135). */
export const person = `
  <radialGradient id="skin" cx="0.4" cy="0.45"><stop stop-color="#eccdb8"/><stop offset="1" stop-color="#b98d74"/></radialGradient>
  <linearGradient id="hair"><stop stop-color="#20140c"/><stop offset="0.5" stop-color="#70502c"/><stop offset="1" stop-color="#20140c"/></linearGradient>
  <ellipse cx="100" cy="105" rx="76" ry="95" fill="url(#hair)"/>
  <path d="M0 260q10-70 100-70t100 70z" fill="#345"/>
  <ellipse cx="100" cy="122" rx="54" ry="74" fill="url(#skin)"/>
  <path d="M68 108h18M114 108h18M84 162h32" stroke="#532" stroke-width="5"/>`;
