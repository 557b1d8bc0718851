import {defineRequest} from '../requests';

export const attachFiles = defineRequest('proofs/attachFiles');
export const linkAttachment = defineRequest('proofs/link');
export const setProofState = defineRequest('proofs/setState');
export const removeAttachment = defineRequest('proofs/removeAttachment');
export const locateFile = defineRequest('proofs/locateFile');
