import { parseOfficialText } from '@/core/warnings/officialText';

it('joins hard-wrapped lines and keeps paragraphs apart', () => {
  expect(parseOfficialText('A storm was\nnear Dover.\n\nIt is moving east.\n')).toEqual([
    { text: 'A storm was near Dover.' },
    { text: 'It is moving east.' },
  ]);
});

it.each([
  ['HAZARD...Tornado.', 'HAZARD', 'Tornado.'],
  ['* ADDITIONAL DETAILS...Roads\nare closed.', 'ADDITIONAL DETAILS', 'Roads are closed.'],
  ['.THU NIGHT...E winds 35 kt.', 'THU NIGHT', 'E winds 35 kt.'],
])('separates the label of %j', (paragraph, label, text) => {
  expect(parseOfficialText(paragraph)).toEqual([{ label, text }]);
});

it('does not take a sentence that ends in an ellipsis for a label', () => {
  expect(parseOfficialText('Locations include...\nDover.')).toEqual([{ text: 'Locations include... Dover.' }]);
});

it('starts a paragraph at each list item', () => {
  expect(parseOfficialText('- The stage was\n17 feet.\n- It will fall.').map(({ text }) => text)).toEqual([
    '• The stage was 17 feet.',
    '• It will fall.',
  ]);
});

it('keeps a negative number at the start of a line', () => {
  expect(parseOfficialText('Wind chills near\n-30 degrees.')).toEqual([{ text: 'Wind chills near -30 degrees.' }]);
});
