import sharp from 'sharp';
import { dice } from './pageScenes';

const fonts = [
  'DejaVu Sans Mono',
  'Liberation Mono',
  'Liberation Sans',
  'Liberation Serif',
  'DejaVu Sans',
];

const goods =
  `Apples Bagel Bananas Batteries Bread Butter Candles Carrots Cereal
  Cheese Chicken Coffee Cookies Croissant Garlic Honey Lemonade Lettuce Muffin
  Mustard Noodles Onions Pasta Pepper Salmon Shampoo Spinach Sugar Tomatoes
  Yogurt`.split(/\s+/);

const photo = (width, height, desk, paper) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <rect width="100%" height="100%" fill="${desk}"/>
        <g transform="translate(${width / 2} ${height / 2})">${paper}</g>
      </svg>`,
    ),
  )
    .blur(0.6)
    .jpeg({ quality: 85 })
    .toBuffer();

const deskColour = (roll) =>
  `hsl(${roll(0, 360)},${roll(0, 50)}%,${roll(10, 60)}%)`;

/** A tilted receipt on a desk. The seed chooses its font, and every third is faded. */
export const receiptScene = async (seed: number, lines: number) => {
  const roll = dice(seed);
  const currency = seed % 4 === 1 ? '$' : '';
  const first = Math.floor(roll(0, goods.length));
  const items = Array.from({ length: lines }, (_, at) => {
    const name = goods[(first + at) % goods.length];
    return {
      name: seed % 2 ? name : name.toUpperCase(),
      price: currency + roll(0.5, roll(5, 60)).toFixed(2),
    };
  });
  const size = roll(24, 34);
  const pitch = size * roll(1.25, 1.55);
  const [width, height] = [size * roll(16, 23), pitch * (lines + 4)];
  const level = Math.round(seed % 3 === 2 ? roll(150, 195) : roll(20, 80));
  const text = (row, x, anchor, words) =>
    `<text x="${x}" y="${pitch * (row + 1.7)}" text-anchor="${anchor}">${words}</text>`;
  const rows = items.map(
    ({ name, price }, at) =>
      text(at + 1, size, 'start', name) +
      text(at + 1, width - size, 'end', price),
  );
  const jpeg = await photo(
    1500,
    2000,
    deskColour(roll),
    `<g transform="rotate(${roll(-12, 12)}) translate(${-width / 2} ${-height / 2})"
        font-family="${fonts[seed % fonts.length]}" font-size="${size}" fill="rgb(${level},${level},${level})">
      <rect width="${width}" height="${height}" fill="#f3f1ea"/>
      ${text(0, width / 2, 'middle', 'CORNER SHOP')}${rows.join('')}
      ${text(lines + 1, width / 2, 'middle', 'Thank you')}
    </g>`,
  );
  return { jpeg, items, shape: width / height };
};

/** The items whose price is not on their line of the text. */
export const pricesMissed = (text: string, items) =>
  items.filter(
    ({ name, price }) =>
      !text
        .split('\n')
        .some(
          (line) =>
            line.toLowerCase().includes(name.toLowerCase()) &&
            line.split(' ').includes(price),
        ),
  );

/** A tilted strip with both ends out of the picture, and heavy bars printed across it. */
export const longReceiptScene = async (seed: number) => {
  const roll = dice(seed);
  const [width, degrees] = [roll(220, 380), roll(-12, 12)];
  const bar = (y, height, share) =>
    `<rect x="${(-width * share) / 2}" y="${y}" width="${width * share}" height="${height}" fill="#222"/>`;
  const print = Array.from({ length: 40 }, (_, row) =>
    roll(0, 1) < 0.15
      ? bar(24 * row - 480, roll(16, 40), roll(0.8, 0.92))
      : bar(24 * row - 480, 3, roll(0.3, 0.9)),
  );
  const jpeg = await photo(
    600,
    800,
    deskColour(roll),
    `<g transform="rotate(${degrees})">
      <rect x="${-width / 2}" y="-600" width="${width}" height="1200" fill="#eee"/>${print.join('')}
    </g>`,
  );
  return { jpeg, width, degrees };
};
