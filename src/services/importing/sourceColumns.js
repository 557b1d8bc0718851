/** The columns that say where a page comes from, for the first page of a checked file. */
export const sourceColumns = ({name}, {mime, width, height}, sourcePath) => ({
  sourcePath,
  sourceName: name,
  sourcePage: 0,
  kind: mime === 'application/pdf' ? 'pdf_page' : 'image',
  turn: 0,
  width,
  height,
});

export const mimeOf = ({kind}) =>
  kind === 'pdf_page' ? 'application/pdf' : 'image/jpeg';
