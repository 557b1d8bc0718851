import {bottom, overlapX, overlapY} from '../geometry';
import {SIGNERS} from '../rules/signers';

const SENTENCES_AROUND = 4;
const CAPTION_GAP = 0.02;
const DEPTH_OF_A_PART = 0.12;
const LONGEST_PART_HEADING = 24;

const isBeside = (a, b) =>
  overlapY(a, b) > 0 || (overlapX(a, b) > 0 && overlapY(a, b) > -CAPTION_GAP);

/** "Parent/Guardian" beside a bare "Signature" is that parent's line to sign on. */
const nameSigners = sentences =>
  sentences.forEach((line, index) => {
    if (!line.says.bareLine) {
      return;
    }
    sentences
      .slice(
        Math.max(0, index - SENTENCES_AROUND),
        index + SENTENCES_AROUND + 1,
      )
      .filter(({paragraph}) => isBeside(paragraph.box, line.paragraph.box))
      .forEach(({says, hits, words}) => {
        const kind = Object.keys(SIGNERS).find(name => says[`signer:${name}`]);
        if (kind) {
          hits.push({role: 'act', kind, from: 0, to: words.length});
        }
      });
  });

/** A condition holds under a heading such as "New members only", and after a question. */
const spreadConditions = sentences => {
  let part = null;
  sentences.forEach(({says, words, paragraph}, index) => {
    const {box} = paragraph;
    const before = sentences[index - 1];
    if (says.forSome && words.length <= LONGEST_PART_HEADING) {
      part = box;
    } else if (
      part &&
      (says.applicantPart || box.y > bottom(part) + DEPTH_OF_A_PART)
    ) {
      part = null;
    }
    const isAnswer =
      before?.paragraph === paragraph &&
      before.says.yesOrNo &&
      before.text.endsWith('?');
    if (isAnswer || (part && overlapX(part, box) > 0)) {
      says.condition = true;
    }
  });
};

/** Adds to each sentence's wording what its neighbours on the page say about it. */
export const readSurroundings = sentences => {
  nameSigners(sentences);
  spreadConditions(sentences);
};
