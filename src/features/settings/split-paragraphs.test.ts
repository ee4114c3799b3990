import { splitParagraphs } from './split-paragraphs';

const LONG_LINE = 'Permission is hereby granted, free of charge, to any person obtaining';

test.each([
  {
    behaviour: 'joins hard-wrapped lines',
    input: `${LONG_LINE}\n   ${LONG_LINE}\na copy.`,
    expected: [`${LONG_LINE} ${LONG_LINE} a copy.`],
  },
  {
    behaviour: 'keeps the break after a short line',
    input: 'PREAMBLE\nThe goals',
    expected: ['PREAMBLE\nThe goals'],
  },
  {
    behaviour: 'splits at blank lines',
    input: '\nMIT\r\n \r\n\r\nCopyright\n',
    expected: ['MIT', 'Copyright'],
  },
  {
    behaviour: 'drops horizontal rules',
    input: 'FAQ\n\n------\nOFL 1.1\n------\n\nPREAMBLE',
    expected: ['FAQ', 'OFL 1.1', 'PREAMBLE'],
  },
])('splitParagraphs $behaviour', ({ input, expected }) => {
  expect(splitParagraphs(input)).toEqual(expected);
});
