import {findWords} from './marking';
import {fold} from './words';

// The match must stay within the two lines that the narrowest card shows.
const BEFORE = 24;
const AFTER = 110;
const FILLER = /(?:\s|_{2,}|\.{4,})+/g;

/** Whole words around a place, without a form's blanks and line breaks. */
const excerptOf = (text, at) => {
  const before = text.slice(Math.max(at - BEFORE, 0), at);
  const after = text.slice(at, at + AFTER);
  return [
    at > BEFORE ? before.replace(/^\S*\s*/, '…') : before,
    at + AFTER < text.length ? `${after.replace(/\s+\S*$/, '')}…` : after,
  ]
    .join('')
    .replace(FILLER, ' ')
    .trim();
};

// Splitting every line into words is slow, so lines are chosen by a looser pattern.
// A long word says more about a line than "of" does.
const clueTo = ({tokens}) => ({
  weight: tokens.join('').length,
  pattern: new RegExp(
    `(?:^|[^a-z0-9])${tokens
      .map(token => token.replace(/[().]/g, '\\$&'))
      .join('[^a-z0-9]+')}`,
  ),
});

/** Keeps, of all the texts that it is shown, the line with most of the `wanted` words. */
export const createFinder = wanted => {
  const clues = wanted.map(clueTo);
  const heaviest = Math.max(...clues.map(({weight}) => weight));
  let best = {text: '', line: 0, score: 0};

  const scoreOf = folded =>
    clues.reduce(
      (sum, {pattern, weight}) => sum + (pattern.test(folded) ? weight : 0),
      0,
    );

  return {
    show: text => {
      best.text ||= text;
      const folded = fold(text);
      const most = scoreOf(folded);
      const lines = most > best.score ? folded.split('\n') : [];
      for (let line = 0; line < lines.length && best.score < most; line++) {
        const score = scoreOf(lines[line]);
        if (score > best.score) {
          best = {text, line, score};
        }
      }
    },

    hasEnough: () => best.score >= heaviest,

    /** The text from that line on, or else the opening of the first text. */
    excerpt: () => {
      const lines = best.text.split('\n').slice(best.line);
      const [place] = findWords(lines[0], wanted);
      return excerptOf(lines.join('\n'), place?.start ?? 0);
    },
  };
};
