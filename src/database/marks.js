import {defineTable} from './table';

export const annotationQueries = connection => {
  const {select, rows} = defineTable(connection, 'Annotation', {
    plain: 'id pageId type x y w h turn size color text signatureId createdAt',
    flags: 'isSignature',
    json: 'strokes',
  });
  const ofForm = (formId, columns) =>
    select(
      'WHERE pageId IN (SELECT id FROM Page WHERE formId = ?) ORDER BY rowid',
      [formId],
      columns,
    );
  const withoutStrokes = rows.columns.filter(column => column !== 'strokes');

  return {
    ...rows,
    ofForm: formId => ofForm(formId),
    boxesOfForm: formId => ofForm(formId, withoutStrokes),
    boxesOfPage: pageId => select('WHERE pageId = ?', [pageId], withoutStrokes),
  };
};

export const signatureQueries = connection =>
  defineTable(connection, 'Signature', {
    plain: 'id label aspectRatio pngPath createdAt',
    json: 'strokes',
  }).rows;
