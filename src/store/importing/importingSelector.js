export const selectImport = state => state.importing;
