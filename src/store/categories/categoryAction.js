import {defineRequest} from '../requests';

export const loadCategories = defineRequest('categories/load');
export const addCategory = defineRequest('categories/add');
export const renameCategory = defineRequest('categories/rename');
export const deleteCategory = defineRequest('categories/delete');
