import {bottom} from '../geometry';

const WIDEST_GAP = 0.06;
const INDENT = 0.012;
const LONGEST_TITLE = 12;
const LONGEST_BARE_ITEM = 24;

// Nothing marks where a list stops. Doubt grows with each paragraph that names
// no paper, faster when it is not even set like an item, until the list is over.
const DOUBT = {item: 1, stray: 2.5, most: 6};

const namesProof = ({hits}) => hits.some(hit => hit.kind);

const opensList = sentence => {
  const {says, text, words, hasBlank} = sentence;
  if (says.listTitle && words.length <= LONGEST_TITLE && !text.endsWith('.')) {
    return true;
  }
  const pointsOn =
    says.leadIn || (/[:;]\s?-?$/.test(text.slice(-3)) && !hasBlank);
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
    (namesProof(sentence) && sentence.words.length <= LONGEST_BARE_ITEM)
  );
};

/** The list once it has met a new paragraph's first sentence; null if it is over. */
const advance = (list, sentence) => {
  const {marker, box} = sentence.paragraph;
  const head = list.heading.paragraph;
  const isAtItem = isItem(list, sentence);
  const doubt =
    isAtItem && namesProof(sentence)
      ? 0
      : list.doubt + (isAtItem ? DOUBT.item : DOUBT.stray);
  const isNextPart = marker
    ? marker === head.marker && box.x <= head.box.x + INDENT
    : sentence.says.applicantPart;
  if (isNextPart || doubt > DOUBT.most || box.y - list.bottom > WIDEST_GAP) {
    return null;
  }
  return {
    heading: list.heading,
    marker: list.marker ?? marker,
    bottom: Math.max(list.bottom, bottom(box)),
    itemsAt: marker ? Math.min(list.itemsAt, box.x) : list.itemsAt,
    isAtItem,
    doubt,
  };
};

/**
 * Maps each list item to the sentence that heads its list. `openList` is the
 * list that has not ended by the last sentence, if any.
 */
export const findHeadings = sentences => {
  const headings = new Map();
  let list = null;
  let paragraph = null;
  sentences.forEach(sentence => {
    if (list && sentence.paragraph !== paragraph) {
      list = advance(list, sentence);
    }
    paragraph = sentence.paragraph;
    const isInline = list?.heading.paragraph === paragraph;
    if (isInline || (list?.isAtItem && sentence.isItem)) {
      headings.set(sentence, list.heading);
    }
    // An item may head items of its own; its later siblings still need the outer heading.
    const isNested = headings.has(sentence) && paragraph.marker;
    if (!isNested && opensList(sentence)) {
      list = {
        heading: sentence,
        bottom: bottom(paragraph.box),
        itemsAt: Infinity,
        doubt: 0,
      };
    }
  });
  return {headings, openList: list};
};
