export const selectLibrary = state => state.library;

export const selectLibraryIsEmpty = state => state.library.empty;

export const selectPaneFormId = state => state.library.paneFormId;
