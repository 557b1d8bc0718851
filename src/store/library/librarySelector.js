export const selectLibrary = state => state.library;

/** Every form is in some group, so no counts means no forms. */
export const selectLibraryIsEmpty = ({library: {counts}}) =>
  counts !== null && !Object.values(counts).some(Boolean);

export const selectPaneFormId = state =>
  selectLibraryIsEmpty(state) ? null : state.library.paneFormId;
