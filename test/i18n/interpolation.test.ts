import * as fc from 'fast-check';

import { i18nInstance } from '@/i18n';

const SYNTAX_FRAGMENTS = [
  '{{',
  '}}',
  '{{value}}',
  '{{-value}}',
  '$t(',
  'common.play',
  ')',
  '$&',
  '$$',
  '<b>',
  '&',
  "'",
  ' ',
];

it('inserts a value literally, whatever template or markup syntax it contains', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), minLength: 1 }), (value) => {
      expect(i18nInstance.t('common.decibels', { value })).toBe(`${value} dB`);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
