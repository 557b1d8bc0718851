import {assessForm, studyPage} from 'readiness';

const CHARACTER_WIDTH = 0.008;
const LINE_PITCH = 0.018;

export const lineAt = (text, x, y, h = 0.014) => ({
  text,
  box: {x, y, w: Math.min(text.length * CHARACTER_WIDTH, 1 - x), h},
});

/** Lays text out as a typewriter would. Three spaces or more part two cells. */
export const linesOf = text =>
  text
    .split('\n')
    .flatMap((row, index) =>
      [...row.matchAll(/\S+(?: {1,2}\S+)*/g)].map(cell =>
        lineAt(
          cell[0],
          0.08 + cell.index * CHARACTER_WIDTH,
          0.05 + index * LINE_PITCH,
        ),
      ),
    );

export const pageOf = (text, {widgets = [], ...changes} = {}) => ({
  id: 'p1',
  readState: 'read',
  markedFine: false,
  fineFields: [],
  findings: studyPage({lines: linesOf(text), widgets}),
  ...changes,
});

/** Assesses a form whose pages hold the given text (one page, or a list). */
export const assess = (texts, changes) =>
  assessForm({
    title: 'Form',
    titleTyped: false,
    notes: '',
    category: 'General',
    signatureWaived: false,
    pages: [texts]
      .flat()
      .map((text, index) => pageOf(text, {id: `p${index + 1}`})),
    annotations: [],
    predictions: [],
    attachmentCount: 0,
    ...changes,
  });

/** The likelihood of each predicted kind. */
export const predicted = (texts, changes) =>
  Object.fromEntries(
    assess(texts, changes).predictions.map(item => [
      item.kind,
      item.likelihood,
    ]),
  );

export const markOf = (type, changes) => ({
  id: 'a1',
  pageId: 'p1',
  type,
  x: 0.5,
  y: 0.8,
  w: 0.2,
  h: 0.03,
  text: null,
  isSignature: null,
  ...changes,
});
