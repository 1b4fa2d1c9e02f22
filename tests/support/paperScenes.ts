import sharp from 'sharp';

/** The drawing as a camera sees it: under a warm lamp, with grain and a hard shadow. */
const photographed = (drawing: string) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
      <linearGradient id="falloff" x2="1" y2="1"><stop stop-color="#f0e4c8"/><stop offset="1" stop-color="#a89c84"/></linearGradient>
      <filter id="soft"><feGaussianBlur stdDeviation="4"/></filter>
      <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.7"/></filter>
      <rect width="600" height="800" fill="#fff"/>${drawing}
      <rect width="600" height="800" fill="url(#falloff)" style="mix-blend-mode:multiply"/>
      <path d="M700 420L380 540L330 900H700z" opacity="0.4" filter="url(#soft)"/>
      <rect width="600" height="800" filter="url(#grain)" opacity="0.08"/>
    </svg>`),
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
