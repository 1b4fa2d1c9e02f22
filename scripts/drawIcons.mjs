// Redraws the app's icons in assets/: a picture pressed between two corners.
import { Buffer } from 'node:buffer';
import sharp from 'sharp';

const teal = '#1C4B4F';
const mark = (scale) => `
  <g transform="translate(512 512) scale(${scale})" stroke-linecap="round" stroke-linejoin="round">
    <g fill="none" stroke="#74C7CB" stroke-width="48">
      <path d="M-330-330-222-222M-222-332v110h-110"/>
      <path d="M330 330 222 222M222 332V222h110"/>
    </g>
    <rect x="-180" y="-180" width="360" height="360" rx="64" fill="#FFFFFF"/>
    <circle cx="72" cy="-76" r="38" fill="#2F8084"/>
    <path d="M-118 112-42-8 20 84 60 42 118 112z" fill="${teal}" stroke="${teal}" stroke-width="24"/>
  </g>`;
const ground = (corner) =>
  `<rect width="1024" height="1024" rx="${corner}" fill="${teal}"/>`;
const draw = (body) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${body}</svg>`,
    ),
  );

await draw(ground(0) + mark(1.05))
  .removeAlpha()
  .toFile('assets/icon.png');
await draw(mark(0.62)).toFile('assets/adaptive-icon.png');
await draw(ground(512) + mark(0.88)).toFile('assets/splash.png');
await draw(ground(220) + mark(1.15))
  .resize(96)
  .toFile('assets/favicon.png');

// For the browser build on a Home Screen. Android may cut the maskable one to a circle.
for (const [name, side, body] of [
  ['icon-192', 192, ground(220) + mark(1.05)],
  ['icon-512', 512, ground(220) + mark(1.05)],
  ['icon-maskable', 512, ground(0) + mark(0.8)],
  ['apple-touch-icon', 180, ground(0) + mark(1.05)],
]) {
  await draw(body).resize(side).toFile(`assets/web/${name}.png`);
}
