import {RULES} from '../rules';
import {createFinder} from '../text/phrases';

const find = createFinder(RULES);

export const readSentences = text =>
  (text.match(/[^.?!\n]+[.?!]?/g) ?? [])
    .map(sentence => sentence.trim())
    .map(sentence => ({sentence, ...find(sentence)}));

export const findMentions = sentences =>
  sentences.flatMap(({sentence, words, hits}) => {
    const isOrder = hits.some(hit => hit.role === 'order');
    return hits
      .filter(hit => hit.kind)
      .map(({kind, from, to}) => ({
        kind,
        likelihood: isOrder ? 'likely' : 'possible',
        rank: isOrder ? 2 : 1,
        sentence,
        start: words[from].start,
        end: words[to - 1].end,
        boxes: [],
      }));
  });

export const findTypedMentions = text => findMentions(readSentences(text));
