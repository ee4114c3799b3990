import path from 'node:path';

import { runPureLayers } from './fixtures/pure-layers-entry';
import { createRecordingConnection } from './query-recording';
import { runOnHermes } from './run-on-hermes';
import { openContentConnection } from '../content/open-content-database';

const entryPath = path.join(__dirname, 'fixtures/pure-layers-entry.ts');
const BUNDLE_TIMEOUT_MS = 300_000;

let nodeOutput;
let hermesOutput;

beforeAll(async () => {
  const recording = {};
  const connection = createRecordingConnection(await openContentConnection(), recording);
  nodeOutput = await runPureLayers(connection);
  hermesOutput = (await runOnHermes({ entryPath, input: recording })).result;
}, BUNDLE_TIMEOUT_MS);

test('every sample text parses on Hermes, so that it reaches the later layers', () => {
  const statuses = hermesOutput.parseResults.map(({ status }) => status);

  expect(statuses).toEqual(['ok', 'ok', 'ok', 'ok', 'ok']);
});

test.each([
  { name: 'parsed text and readings', key: 'parseResults' },
  { name: 'SVG paths', key: 'thumbnailPaths' },
  { name: 'PDF bytes', key: 'pdfLines' },
  { name: 'stroke verdicts', key: 'verdicts' },
])('Hermes and Node produce the same $name', ({ key }) => {
  expect(hermesOutput[key]).not.toHaveLength(0);
  expect(hermesOutput[key]).toEqual(nodeOutput[key]);
});
