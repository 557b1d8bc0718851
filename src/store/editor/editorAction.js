import {defineRequest} from '../requests';

export const loadMarks = defineRequest('editor/loadMarks');
export const loadPaper = defineRequest('editor/loadPaper');
export const saveMarks = defineRequest('editor/save');
