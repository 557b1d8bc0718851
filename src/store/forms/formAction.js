import {defineAction, defineRequest} from '../requests';

export const watchForm = defineAction('forms/watch');
export const unwatchForm = defineAction('forms/unwatch');
export const loadForm = defineRequest('forms/load');
export const saveDetails = defineRequest('forms/saveDetails');
export const setStatus = defineRequest('forms/setStatus');
export const unarchiveForm = defineRequest('forms/unarchive');
export const waiveSignature = defineRequest('forms/waiveSignature');
export const answerInk = defineRequest('forms/answerInk');
export const recheckForm = defineRequest('forms/recheck');
export const deleteForm = defineRequest('forms/delete');
