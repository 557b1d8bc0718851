import {areLevel, lengthOf} from './geometry';
import {startsListItem} from './lines';
import {buildParagraphs} from './paragraphs';

const DEEPEST_NESTING = 8;
// A shorter line is a label or an answer.
const PROSE_LENGTH = 20;
const FIELD = /:$|___/;

const linesOf = blocks => blocks.flatMap(block => block.lines);
const shareOf = (items, test) => items.filter(test).length / items.length;

/** Splits blocks wherever a straight cut passes between them. */
const split = (blocks, startOf, endOf) => {
  const groups = [];
  let group = null;
  blocks
    .slice()
    .sort((one, other) => startOf(one) - startOf(other))
    .forEach(block => {
      if (!group || startOf(block) >= group.end) {
        group = {start: startOf(block), end: -Infinity, blocks: []};
        groups.push(group);
      }
      group.blocks.push(block);
      group.end = Math.max(group.end, endOf(block));
    });
  return groups;
};

// Tightly set rows overlap a little.
const rowsOf = blocks =>
  split(
    blocks,
    block => block.top + block.size / 4,
    block => block.bottom - block.size / 4,
  ).map(row => row.blocks);

const cellsOf = blocks =>
  split(
    blocks,
    block => block.left,
    block => block.right,
  );

/** What is left of a gutter beside a row's blocks, or null when they close it. */
const narrow = (gutter, row) => {
  let {from, to} = gutter;
  row.forEach(({left, right}) => {
    if (left < to && right > from) {
      if (left - from > to - right) {
        to = left;
      } else {
        from = right;
      }
    }
  });
  return to - from > row[0].size / 3 ? {from, to} : null;
};

const isList = blocks =>
  shareOf(blocks, block => startsListItem(block.lines[0].text)) >= 0.5;

const isProse = blocks => {
  const lines = linesOf(blocks);
  const prose = lines.filter(
    ({text}) =>
      !FIELD.test(text) &&
      (text.length >= PROSE_LENGTH || startsListItem(text)),
  );
  return prose.length > 2 && lengthOf(prose) >= 0.5 * lengthOf(lines);
};

// In a table, the cells of a row start level with each other.
const isTable = (left, right) => {
  const step = left[0].size / 2;
  const tops = new Set(left.map(block => Math.round(block.top / step)));
  const level = right.filter(
    ({top}) =>
      tops.has(Math.floor(top / step)) || tops.has(Math.ceil(top / step)),
  );
  return level.length >= 0.8 * left.length && !(isList(left) && isList(right));
};

/** Follows the gutters of one row down the page, as far as any stays open. */
const followGutters = (rows, first) => {
  const cells = cellsOf(rows[first]);
  let gutters = cells
    .slice(1, DEEPEST_NESTING)
    .map((cell, at) => ({from: cells[at].end, to: cell.start}));
  let end = first + 1;
  for (; end < rows.length; end++) {
    const row = rows[end];
    const open = gutters.map(gutter => narrow(gutter, row)).filter(Boolean);
    if (!open.length) {
      break;
    }
    gutters = open;
  }
  return {gutters, end};
};

const columnsAt = (blocks, {from}) => {
  const left = blocks.filter(block => block.left < from);
  const right = blocks.filter(block => block.left >= from);
  return isProse(left) && isProse(right) && !isTable(left, right)
    ? [left, right]
    : null;
};

// With no cut either way, taking off the top left block often opens one.
const takeOffCorner = row => {
  const [corner] = row
    .filter(block => areLevel(block.lines[0], row[0].lines[0]))
    .sort((one, other) => one.left - other.left);
  return [[corner], row.filter(block => block !== corner)];
};

/** The parts of an area in order: its rows, but columns where text runs in them. */
const partsOf = blocks => {
  const rows = rowsOf(blocks);
  if (rows.length === 1) {
    const cells = cellsOf(blocks).map(cell => cell.blocks);
    return cells.length > 1 ? cells : takeOffCorner(rows[0]);
  }
  const parts = [];
  for (let first = 0; first < rows.length; ) {
    const {gutters, end} = followGutters(rows, first);
    const passed = rows.slice(first, end);
    const columns = gutters.reduce(
      (found, gutter) => found ?? columnsAt(passed.flat(), gutter),
      null,
    );
    parts.push(columns ?? passed);
    first = end;
  }
  return parts.flat();
};

const arrange = (blocks, depth) =>
  blocks.length > 1 && depth < DEEPEST_NESTING
    ? partsOf(blocks).flatMap(part => arrange(part, depth + 1))
    : blocks.sort((one, other) => one.top - other.top || one.left - other.left);

/** Level lines in the order that a person reads them. */
export const inReadingOrder = lines =>
  linesOf(arrange(buildParagraphs(lines), 0));
