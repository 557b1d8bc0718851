import {defineRequest} from '../requests';

export const loadCategories = defineRequest('categories/load');
