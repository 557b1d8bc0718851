export const loadStaged = ({staging}) => staging.load();

export const gatherPages = ({staging}, source) => staging.gather(source);

export const receiveShare = ({staging}, files) => staging.receiveShare(files);

export const turnStagedPage = ({staging}, page) => staging.turn(page.id);

export const moveStagedPage = ({staging}, {page, step}) =>
  staging.move(page.id, step);

export const removeStagedPage = ({staging}, page) => staging.remove(page.id);

export const discardImport = ({staging}) => staging.clear();

export const addForms = ({importer}, arrangement) =>
  importer.addForms(arrangement);

export const attachStaged = ({proofs}, target) => proofs.attachStaged(target);

export const openSystemSettings = ({permissions}) => permissions.openSettings();
