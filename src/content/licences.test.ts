import { readFileSync } from 'node:fs';

import { listLicences } from './licences';
import { openContentDatabase } from '../../scripts/content/open-content-database';

let licences;
beforeAll(async () => {
  licences = await listLicences(await openContentDatabase());
});

test('the stroke data has the unaltered Arphic licence and a notice of modification', () => {
  expect(licences[0]).toMatchObject({
    notice: expect.stringContaining('Modified in January 2027'),
    text: readFileSync(require.resolve('hanzi-writer-data/ARPHICPL.TXT'), 'utf8'),
  });
});

test('each of the 6 fonts has a copyright line and the Open Font License', () => {
  const texts = licences.filter(({ category }) => category === 'font').map(({ text }) => text);

  expect(texts).toEqual(
    Array(6).fill(expect.stringMatching(/^Copyright .*SIL OPEN FONT LICENSE Version 1\.1/s)),
  );
});

test('every runtime dependency has a licence text', () => {
  const { dependencies } = require('../../package.json');
  const names = licences.filter(({ text }) => text.length > 500).map(({ name }) => name);

  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
});
