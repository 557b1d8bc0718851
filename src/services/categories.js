export const createCategories = () => ({});
