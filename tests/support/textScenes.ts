import sharp from 'sharp';

/** Rows of text, in which a tab leads to a column at the right. */
export const printedRows = (rows: string[]) => {
  const texts = rows.map((row, at) => {
    const [left, right = ''] = row.split('\t');
    const y = 70 + 50 * at;
    return `<text x="40" y="${y}">${left}</text><text x="860" y="${y}" text-anchor="end">${right}</text>`;
  });
  return sharp(
    Buffer.from(`<svg width="900" height="${100 + 50 * rows.length}" font-size="30" font-family="DejaVu Sans, sans-serif">
      <rect width="100%" height="100%" fill="#fff"/>${texts.join('')}</svg>`),
  );
};

export const receiptRows = [
  'Corner Grocery',
  'Whole milk\t1.49',
  'Brown bread\t2.75',
  'Tomatoes\t3.20',
  'Olive oil\t12.99',
  'Total\t20.43',
];

export const receiptText = receiptRows.join('\n').replaceAll('\t', ' ');
