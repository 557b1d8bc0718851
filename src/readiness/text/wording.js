import {PHRASE_BOOK} from '../rules';

const covers = (outer, inner) =>
  outer.from <= inner.from && outer.to >= inner.to;

const canHide = ({role, kind}) => kind !== undefined || role === 'otherMeaning';

// The longer name wins: a "passport photo" is no passport.
const hides = (other, hit) =>
  covers(other, hit) &&
  (other.role === 'otherMeaning' ||
    (other.kind !== undefined &&
      hit.kind !== undefined &&
      hit.role !== 'named' &&
      !covers(hit, other)));

/** The rule phrases in a text, less those that mean something else there. */
export const readWording = text => {
  const {words, hits: all} = PHRASE_BOOK.find(text);
  const hiders = all.filter(canHide);
  const hits = hiders.length
    ? all.filter(hit => !hiders.some(other => hides(other, hit)))
    : all;
  const says = {};
  hits.forEach(hit => {
    says[hit.role] = true;
  });
  return {text, words, hits, says};
};
