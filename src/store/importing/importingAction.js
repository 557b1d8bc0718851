import {defineAction, defineRequest} from '../requests';

export const openImport = defineAction('importing/open');
export const loadStaged = defineRequest('importing/load');
export const gatherPages = defineRequest('importing/gather');
export const receiveShare = defineRequest('importing/receiveShare');
export const turnStagedPage = defineRequest('importing/turn');
export const moveStagedPage = defineRequest('importing/move');
export const removeStagedPage = defineRequest('importing/remove');
export const discardImport = defineRequest('importing/discard');
export const addForms = defineRequest('importing/addForms');
export const attachStaged = defineRequest('importing/attachStaged');
export const openSystemSettings = defineRequest('importing/openSettings');
