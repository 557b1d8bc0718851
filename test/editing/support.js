import {NO_CHANGES, withMark} from 'utils/marks/changes';
import {textAt} from 'utils/marks/newMarks';
import {withText} from 'utils/marks/textBoxes';
import {photoFile} from '../support/app';

export const ZIGZAG = [
  [0.1, 0.6],
  [0.3, 0.4],
  [0.5, 0.6],
  [0.9, 0.4],
];

export const drawing = name => ({
  name,
  strokes: [ZIGZAG.map(([x, y]) => [x * 300, y * 200])],
  png: photoFile().bytes,
});

export const writing = (page, text, point = {x: 0.2, y: 0.5}) =>
  withText(textAt(page, point), text, page);

export const placing = (...marks) =>
  marks.reduce((changes, mark) => withMark(changes, [], mark), NO_CHANGES);
