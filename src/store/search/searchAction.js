import {defineRequest} from '../requests';

export const searchForms = defineRequest('search/find');
export const loadIssuers = defineRequest('search/loadIssuers');
