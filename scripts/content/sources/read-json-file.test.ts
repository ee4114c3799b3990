import { z } from 'zod';

import { readJsonFile } from './read-json-file';

test('an invalid file is refused with its path and the invalid field', () => {
  const filePath = require.resolve('../../../content/textbook/grade-1-semester-1.json');

  expect(() => readJsonFile(filePath, z.object({ grade: z.string() }))).toThrow(
    /grade-1-semester-1\.json.*at grade/s,
  );
});
