import { expect, test } from 'vitest';
import { latinDigits } from '@/engine/latinDigits';

test('reads the digits of every numbering system that Intl writes', () => {
  const systems = Intl.supportedValuesOf('numberingSystem').filter(
    // Chinese numerals are letters.
    (system) => system !== 'hanidec',
  );
  expect(systems.length).toBeGreaterThan(60);
  for (const numberingSystem of systems) {
    const written = (9876543210).toLocaleString('en', {
      numberingSystem,
      useGrouping: false,
    });
    expect(latinDigits(`é ${written} KB`), numberingSystem).toBe(
      'é 9876543210 KB',
    );
  }
});

test('leaves numbers that are no decimal digits', () => {
  expect(latinDigits('m² ½ Ⅳ ③')).toBe('m² ½ Ⅳ ③');
});
