export const loadCategories = ({db}) => db.categories.all();
