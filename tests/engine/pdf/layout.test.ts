import {
  array,
  assert,
  constantFrom,
  integer,
  option,
  property,
  record,
} from 'fast-check';
import { describe, expect, it } from 'vitest';
import { layOutPages } from '@/engine/pdf/layout';

const mm = (points) => Math.round((points * 254) / 72) / 10;
const inMm = ({ width, height }) => [mm(width), mm(height)];
const a4 = { pageSize: 'a4', marginMm: 10, perPage: 1 };
const passport = { width: 413, height: 531, dpi: 300 };

describe('laying out pages', () => {
  it('keeps a true size that fits, and shrinks one that does not', () => {
    const poster = { width: 6000, height: 3000, dpi: 300 };
    const [{ images }] = layOutPages([passport, poster], { ...a4, perPage: 2 });
    expect(images.map(inMm)).toEqual([
      [35, 45],
      [190, 95],
    ]);
  });

  it('turns the page where only that keeps a true size', () => {
    const wide = (width) => ({ width, height: 1000, dpi: 254 });
    const pages = layOutPages([wide(1500), wide(2500)], a4);
    expect(pages.map(({ page }) => inMm(page))).toEqual([
      [210, 297],
      [297, 210],
    ]);
    expect(pages.map(({ images }) => inMm(images[0]))).toEqual([
      [150, 100],
      [250, 100],
    ]);
  });

  it('gives Fit image a page of the true size for each picture', () => {
    const pages = layOutPages([passport, passport], {
      pageSize: 'fit',
      marginMm: 5,
      perPage: 4,
    });
    expect(pages.map(({ page }) => inMm(page))).toEqual([
      [45, 55],
      [45, 55],
    ]);
  });

  it.each([
    ['photos', 3, 4, 2],
    ['receipts', 1, 4, 4],
  ])('stands four %s in their best columns', (_, width, height, columns) => {
    const [{ images }] = layOutPages(Array(4).fill({ width, height }), {
      ...a4,
      perPage: 4,
    });
    expect(new Set(images.map(({ x }) => x)).size).toBe(columns);
  });

  it('shows every picture whole, in its shape, apart and in order', () => {
    const side = integer({ min: 200, max: 4000 });
    const dpi = option(integer({ min: 50, max: 1200 }), { freq: 2 });
    const pictures = array(record({ width: side, height: side, dpi }), {
      maxLength: 9,
    });
    const settings = record({
      pageSize: constantFrom('a4', 'letter'),
      marginMm: integer({ min: 0, max: 20 }),
      perPage: constantFrom(1, 2, 4),
    });
    const holds = (pictures, settings) => {
      const pages = layOutPages(pictures, settings);
      expect(pages).toHaveLength(Math.ceil(pictures.length / settings.perPage));
      const places = pages.flatMap(({ images }) => images);
      expect(places).toHaveLength(pictures.length);
      pictures.forEach(({ width, height, dpi }, n) => {
        expect(places[n].width / places[n].height).toBeCloseTo(width / height);
        if (dpi) expect(places[n].width).toBeLessThan((72.001 * width) / dpi);
      });
      for (const { page, images } of pages)
        images.forEach(({ x, y, width, height }, n) => {
          const edges = [
            x,
            y,
            page.width - x - width,
            page.height - y - height,
          ];
          expect(mm(Math.min(...edges))).toBeGreaterThanOrEqual(
            settings.marginMm,
          );
          for (const later of images.slice(n + 1))
            expect(later.x > x + width || later.y > y + height).toBe(true);
        });
    };
    assert(property(pictures, settings, holds));
  });
});
