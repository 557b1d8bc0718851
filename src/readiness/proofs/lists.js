import {around, bottom, overlapX} from '../geometry';

const WIDEST_GAP = 0.06;
const MOST_COLUMNS = 4;
const INDENT = 0.012;
const ROW_HEIGHT = 0.005;
const LONGEST_TITLE = 12;
const LONGEST_LEAD_IN = 40;
const LONGEST_BARE_ITEM = 24;

// Nothing marks where a list stops. Doubt grows with each row that names
// no paper, faster when it is not even set like an item, until the list is over.
const DOUBT = {item: 1, stray: 2.5, most: 6};

const namesProof = ({hits}) => hits.some(hit => hit.kind);

const opensList = sentence => {
  const {says, text, words, hasBlank} = sentence;
  if (says.listTitle && words.length <= LONGEST_TITLE && !text.endsWith('.')) {
    return true;
  }
  const pointsOn =
    (says.leadIn && words.length <= LONGEST_LEAD_IN) ||
    (/:\s?-?$/.test(text.slice(-3)) && !hasBlank);
  const asks =
    says.send ||
    says.sent ||
    says.copy ||
    says.listTitle ||
    (says.need && (says.leadIn || namesProof(sentence)));
  const refuses = says.refuseNext || says.refusePrevious;
  return (
    Boolean(pointsOn && (asks || refuses)) && !says.address && !says.boilerplate
  );
};

const isItem = (list, sentence) => {
  const {marker, box} = sentence.paragraph;
  return (
    Boolean(marker) ||
    box.x > list.itemsAt + INDENT ||
    (namesProof(sentence) && sentence.words.length <= LONGEST_BARE_ITEM) ||
    sentence.hits.some(
      ({role, from}) => from === 0 && (role === 'named' || role === 'paper'),
    )
  );
};

/** The list once it has met a new paragraph's first sentence; null if it is over. */
const advance = (list, sentence) => {
  const {marker, box} = sentence.paragraph;
  const head = list.heading.paragraph;
  const isAtItem = isItem(list, sentence);
  const isNewRow = box.y - list.rowAt > ROW_HEIGHT;
  const added = isAtItem ? DOUBT.item : DOUBT.stray;
  const doubt =
    isAtItem && namesProof(sentence) ? 0 : list.doubt + (isNewRow ? added : 0);
  const isNextPart = marker
    ? marker === head.marker && box.x <= head.box.x + INDENT
    : sentence.says.applicantPart;
  if (isNextPart || doubt > DOUBT.most) {
    return null;
  }
  return {
    heading: list.heading,
    marker: list.marker ?? marker,
    box: isAtItem
      ? around(list.box, box)
      : {...list.box, h: bottom(box) - list.box.y},
    itemsAt: marker ? Math.min(list.itemsAt, box.x) : list.itemsAt,
    rowAt: box.y,
    isAtItem,
    doubt,
  };
};

/** Lists may stand side by side, so a paragraph goes to the one in its column. */
const listFor = (lists, {box, marker}) => {
  const nearest = lists.reduce(
    (best, list) =>
      !best || overlapX(list.box, box) >= overlapX(best.box, box) ? list : best,
    null,
  );
  // The first item may lie to the left of a centred heading, and marked ones may fill a grid.
  const isInColumn =
    nearest && (overlapX(nearest.box, box) > 0 || marker || !nearest.marker);
  return isInColumn ? nearest : null;
};

/**
 * Maps each list item to the sentence that heads its list. `openList` is a
 * list that has not ended by the last sentence, if there is one.
 */
export const findHeadings = sentences => {
  const headings = new Map();
  let lists = [];
  let list = null;
  let paragraph = null;
  sentences.forEach(sentence => {
    if (sentence.paragraph !== paragraph) {
      paragraph = sentence.paragraph;
      lists = lists.filter(
        ({box}) => paragraph.box.y - bottom(box) <= WIDEST_GAP,
      );
      const before = listFor(lists, paragraph);
      list = before && advance(before, sentence);
      lists = lists
        .map(other => (other === before ? list : other))
        .filter(Boolean);
    }
    const isInline = list?.heading.paragraph === paragraph;
    if (isInline || (list?.isAtItem && sentence.isItem)) {
      headings.set(sentence, list.heading);
    }
    // An item may head items of its own; its later siblings still need the outer heading.
    const isNested = headings.has(sentence) && paragraph.marker;
    if (!isNested && opensList(sentence)) {
      headings.delete(sentence);
      list = {
        heading: sentence,
        box: paragraph.box,
        itemsAt: Infinity,
        rowAt: paragraph.box.y,
        doubt: 0,
      };
      lists = [
        ...lists.filter(({box}) => overlapX(box, paragraph.box) < 0),
        list,
      ].slice(-MOST_COLUMNS);
    }
  });
  return {headings, openList: lists.pop()};
};
