import {defineRequest} from '../requests';

export const loadSignatures = defineRequest('signatures/load');
export const addSignature = defineRequest('signatures/add');
export const renameSignature = defineRequest('signatures/rename');
export const deleteSignature = defineRequest('signatures/delete');
