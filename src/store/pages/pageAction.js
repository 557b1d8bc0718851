import {defineRequest} from '../requests';

export const loadPagePicture = defineRequest('pages/loadPicture');
export const loadPageText = defineRequest('pages/loadText');
export const turnPage = defineRequest('pages/turn');
export const movePage = defineRequest('pages/move');
export const removePage = defineRequest('pages/remove');
export const retakePage = defineRequest('pages/retake');
export const readPageAgain = defineRequest('pages/readAgain');
export const markPageFine = defineRequest('pages/markFine');
export const markFields = defineRequest('pages/markFields');
