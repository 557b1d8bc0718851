import {defineAction, defineRequest} from '../requests';

export const loadLibrary = defineRequest('library/load');
export const recallGroup = defineRequest('library/recallGroup');
export const chooseGroup = defineRequest('library/chooseGroup');
export const findOpenForms = defineRequest('library/findOpenForms');
export const showMoreCards = defineAction('library/showMore');
export const showInPane = defineAction('library/showInPane');
