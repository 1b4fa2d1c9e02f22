import { assert, double, property } from 'fast-check';
import { expect, test } from 'vitest';
import { mayBeTable, pageText } from '@/engine/scan/pageText';

/** A block of lines from this place down, on a page that is turned by `tilt`. */
const block = (x, row, texts, tilt = 0) =>
  texts.map((text, at) => {
    const y = 30 * (row + at);
    const turned = (along) => ({
      x: along * Math.cos(tilt) - y * Math.sin(tilt),
      y: along * Math.sin(tilt) + y * Math.cos(tilt),
    });
    return {
      text,
      start: turned(x),
      end: turned(x + 10 * text.length),
      height: 20,
    };
  });

const prose = (side) =>
  Array.from(
    { length: 8 },
    (_, at) => `the ${side} column goes on, line ${at}`,
  );

test('a receipt is read by rows at any tilt', () =>
  assert(
    property(double({ min: -3.1, max: 3.1, noNaN: true }), (tilt) => {
      const blocks = [
        block(100, 0, ['Corner Grocery', 'Whole milk', 'Tea', 'Total'], tilt),
        block(100, 4, ['Thank you'], tilt),
        block(0, 1, ['2', '1'], tilt),
        block(500, 1, ['2.98 F', '€1,20', '4.18'], tilt),
      ];
      expect(pageText(blocks)).toBe(
        'Corner Grocery\n2 Whole milk 2.98 F\n1 Tea €1,20\nTotal 4.18\nThank you',
      );
      expect(mayBeTable(blocks)).toBe(true);
    }),
  ));

test('columns of prose stay apart, even where one ends in a number', () => {
  const [left, right] = [prose('left'), [...prose('right').slice(1), '1984.']];
  const blocks = [
    block(0, 0, left),
    block(400, 0, right),
    block(0, 9, ['a', 'b']),
  ];
  expect(pageText(blocks)).toBe([...left, ...right, 'a', 'b'].join('\n'));
  expect(mayBeTable(blocks)).toBe(false);
});

test('a table in one column does not draw in the other', () => {
  const blocks = [
    block(0, 0, [...prose('left'), ...prose('left')]),
    block(400, 0, ['Apples', 'Pears']),
    block(700, 0, ['12', '7']),
  ];
  expect(pageText(blocks).split('\n').slice(15)).toEqual([
    prose('left')[7],
    'Apples 12',
    'Pears 7',
  ]);
});

test('lines with no place keep their order', () => {
  const nowhere = { start: { x: 0, y: 0 }, end: { x: 0, y: 0 }, height: 0 };
  const blocks = ['Total', '4.18'].map((text) => [{ text, ...nowhere }]);
  expect(pageText(blocks)).toBe('Total\n4.18');
});
