import {isCaption} from './text/sentences';

/** How strongly a page calls for a signature. */
const SIGNING = {none: 0, mentioned: 1, otherLine: 2, ownLine: 3};

const rateSentence = (sentence, isForOffice) => {
  const {says, hits, paragraph} = sentence;
  if (!says.sign) {
    return SIGNING.none;
  }
  if (!isCaption(sentence)) {
    return SIGNING.mentioned;
  }
  const isAnothers =
    isForOffice(paragraph.box) ||
    hits.some(hit => hit.kind === 'signed_supporting_page');
  return isAnothers ? SIGNING.otherLine : SIGNING.ownLine;
};

export const rateSigning = (sentences, isForOffice) =>
  sentences.reduce(
    (best, sentence) => Math.max(best, rateSentence(sentence, isForOffice)),
    SIGNING.none,
  );

const signingOf = page => page.findings?.signing ?? SIGNING.none;

export const checkSignature = ({pages, annotations, signatureWaived}) => {
  const asking = pages.filter(page => signingOf(page) > SIGNING.none);
  const askingIds = new Set(asking.map(page => page.id));
  const counts = ({type, pageId, isSignature}) =>
    askingIds.has(pageId)
      ? type === 'signature' || (type === 'ink' && isSignature !== false)
      : type === 'signature' && asking.length === 0;
  const marks = annotations.filter(counts);
  const isCertain = marks.some(
    mark => mark.type === 'signature' || mark.isSignature,
  );
  const markedIds = new Set(marks.map(mark => mark.pageId));
  const inked = isCertain ? -1 : pages.findIndex(({id}) => markedIds.has(id));
  const strongest = Math.max(...asking.map(signingOf));

  return {
    signatureExpected: asking.length > 0 && !signatureWaived,
    signatureDetected: marks.length > 0,
    inkQuestion: inked < 0 ? null : {pageId: pages[inked].id, page: inked + 1},
    pageToSign: asking.find(page => signingOf(page) === strongest),
  };
};
