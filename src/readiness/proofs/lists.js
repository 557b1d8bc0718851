import {bottom} from '../geometry';

const WIDEST_GAP = 0.06;
const INDENT = 0.012;
const STRAYS_ALLOWED = 2;
const LONGEST_TITLE = 12;
const LONGEST_BARE_ITEM = 24;

const namesProof = ({hits}) => hits.some(hit => hit.kind);

const opensList = sentence => {
  const {says, text, words, hasBlank} = sentence;
  if (says.listTitle && words.length <= LONGEST_TITLE) {
    return true;
  }
  const pointsOn = says.leadIn || (/[:;]\s?-?$/.test(text) && !hasBlank);
  const asks =
    says.send ||
    says.sent ||
    says.copy ||
    says.listTitle ||
    (says.must && namesProof(sentence));
  const refuses = says.refuseNext || says.refusePrevious;
  return (
    Boolean(pointsOn && (asks || refuses)) && !says.address && !says.boilerplate
  );
};

/** How a paragraph stands to the list above it: 'item', 'stray' or 'after'. */
const placeIn = (list, {marker, box}, sentence) => {
  const own = list.heading.paragraph;
  const isIndented = box.x > own.box.x + INDENT;
  if (
    box.y - list.bottom > WIDEST_GAP ||
    (marker && marker === own.marker && !isIndented)
  ) {
    return 'after';
  }
  if (marker) {
    return 'item';
  }
  const isBareItem =
    namesProof(sentence) && sentence.words.length <= LONGEST_BARE_ITEM;
  return isBareItem || box.x > list.itemsAt + INDENT ? 'item' : 'stray';
};

const startList = (heading, from) => ({
  heading,
  bottom: from,
  itemsAt: Infinity,
  strays: 0,
});

const advance = (list, sentence) => {
  const {paragraph} = sentence;
  const place = placeIn(list, paragraph, sentence);
  const strays = place === 'stray' ? list.strays + 1 : list.strays;
  const hasItems = list.itemsAt < Infinity;
  if (
    place === 'after' ||
    strays > (hasItems ? 1 : STRAYS_ALLOWED) ||
    (sentence.says.applicantPart && !paragraph.marker)
  ) {
    return null;
  }
  return {
    heading: list.heading,
    isAtItem: place === 'item',
    bottom: Math.max(list.bottom, bottom(paragraph.box)),
    itemsAt: paragraph.marker
      ? Math.min(list.itemsAt, paragraph.box.x)
      : list.itemsAt,
    strays: place === 'item' && namesProof(sentence) ? 0 : strays,
  };
};

/** Maps each list item to the sentence that heads its list. */
export const findHeadings = sentences => {
  const headings = new Map();
  let list = null;
  let paragraph = null;
  sentences.forEach(sentence => {
    if (list && sentence.paragraph !== paragraph) {
      list = advance(list, sentence);
    }
    paragraph = sentence.paragraph;
    if (
      list &&
      ((list.isAtItem && sentence.isItem) ||
        paragraph === list.heading.paragraph)
    ) {
      headings.set(sentence, list.heading);
    }
    const isNested = headings.has(sentence) && paragraph.marker;
    if (!isNested && opensList(sentence)) {
      list = startList(sentence, bottom(paragraph.box));
    }
  });
  return {headings, openList: list};
};
