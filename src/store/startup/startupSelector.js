export const selectReady = state => state.startup.ready;

export const selectStartError = state => state.startup.error;

/** A number that rises when stored data changes. */
export const selectRevision = state => state.startup.revision;
