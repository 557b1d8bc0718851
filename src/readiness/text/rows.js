import {onSameRow} from '../geometry';

const middle = ({box}) => box.y + box.h / 2;

/**
 * Lines grouped into visual rows, top to bottom and left to right. A PDF's own
 * order often leaves a heading far from its list, so only position is trusted.
 */
export const toRows = lines => {
  const rows = [];
  lines
    .map((line, order) => ({line, order, y: middle(line)}))
    .sort((a, b) => a.y - b.y || a.order - b.order)
    .forEach(({line}) => {
      const row = rows[rows.length - 1];
      if (row && onSameRow(row[0].box, line.box)) {
        row.push(line);
      } else {
        rows.push([line]);
      }
    });
  return rows.map(row => row.sort((a, b) => a.box.x - b.box.x));
};
