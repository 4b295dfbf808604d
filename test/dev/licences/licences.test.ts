import notices from '@/assets/licences.json';
import { splitLicenceText } from '@/dev/licences/licenceText';
import { dependencies } from '@/package.json';

/** A peer dependency of expo-router that only development bundles contain. */
const DEVELOPMENT_ONLY_DEPENDENCY = '@expo/metro-runtime';

describe('assets/licences.json, which `npm run licences` writes', () => {
  it('covers every direct dependency and both fonts', () => {
    const packageNames = Object.keys(dependencies).filter((name) => name !== DEVELOPMENT_ONLY_DEPENDENCY);
    const listedNames = notices.components.map(({ name }) => name);

    const missingNames = [...packageNames, 'Manrope font', 'Ionicons'].filter(
      (name) => !listedNames.includes(name),
    );

    expect(missingNames).toEqual([]);
  });

  it('adds under 60 KB to the bundle', () => {
    expect(Buffer.byteLength(JSON.stringify(notices))).toBeLessThan(60_000);
  });
});

describe('splitLicenceText', () => {
  it('separates the copyright lines from the terms', () => {
    const fileText = 'The MIT License (MIT)\r\n\r\nCopyright (c) 2020 Ada\r\nCopyright 2021 Bo\r\n\r\nTerms.';

    expect(splitLicenceText(fileText)).toEqual({
      copyright: 'Copyright (c) 2020 Ada\nCopyright 2021 Bo',
      text: 'Terms.',
    });
  });

  it('keeps a wrapped line of the terms that starts with "copyright"', () => {
    expect(splitLicenceText('Retain the above\ncopyright notice.').text).toBe(
      'Retain the above copyright notice.',
    );
  });
});
