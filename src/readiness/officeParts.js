import {bottom, right} from './geometry';
import {boxesOf} from './text/sentences';

const LONGEST_HEADING = 14;
const MOST_PARTS = 12;
const LOWER_PAGE = 0.5;
const DEPTH_HIGHER_UP = 0.14;
const SIDE_MARGIN = 0.07;
const COLUMN_HEAD_GAP = 0.025;

const isHeading = ({says, words, hits}) =>
  says.office &&
  (words.length <= LONGEST_HEADING ||
    hits.some(hit => hit.role === 'office' && hit.from <= 1));

const asksForPapers = says =>
  (says.listTitle || says.leadIn) && (says.send || says.need);

/** Right under a request for papers, it heads only the column where the office ticks them off. */
const headsTickColumn = ({paragraph: {box}}, sentences) =>
  sentences.some(
    ({says, paragraph}) =>
      says.leadIn &&
      says.send &&
      paragraph.box.y <= box.y &&
      box.y - bottom(paragraph.box) < COLUMN_HEAD_GAP,
  );

// Ruled lines are not in the text, so the part's extent is judged from its heading.
const partUnder = (heading, sentences) => {
  const [box] = boxesOf(heading);
  const isLow = box.y > LOWER_PAGE;
  const isAside = /\(\s*(?:for )?\w+ use/i.test(heading.text.slice(3));
  const left = box.x > 0.5 || isAside ? box.x - SIDE_MARGIN : 0;
  const below = sentences.filter(
    ({paragraph}) => paragraph.box.y > bottom(box),
  );
  const resumes = below.find(
    ({says, paragraph}) =>
      (says.applicantPart || asksForPapers(says)) &&
      right(paragraph.box) > left,
  );
  const runsToFoot =
    isLow ||
    heading.says.restOfPage ||
    (left === 0 && !below.some(({says}) => says.applicantData));
  const end = !runsToFoot && right(box) < 0.4 ? 0.5 : 1;
  const reach = runsToFoot ? 1 : box.y + (isAside ? box.h : DEPTH_HIGHER_UP);
  const floor = Math.min(reach, resumes?.paragraph.box.y ?? 1);
  return {x: left, y: box.y, w: end - left, h: floor - box.y};
};

/** Makes a test for whether a box starts in a part marked "for office use". */
export const findOfficeParts = sentences => {
  const parts = sentences
    .filter(isHeading)
    .slice(0, MOST_PARTS)
    .filter(heading => !headsTickColumn(heading, sentences))
    .map(heading => partUnder(heading, sentences));
  return ({x, y, h}) => {
    const top = y + Math.min(h / 2, 0.006);
    return parts.some(
      part =>
        x >= part.x && x < right(part) && top >= part.y && top < bottom(part),
    );
  };
};
