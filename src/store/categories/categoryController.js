export const loadCategories = ({db}) => db.categories.all();

export const addCategory = ({categories}, {name}) => categories.add(name);

export const renameCategory = ({categories}, {id, name}) =>
  categories.rename(id, name);

export const deleteCategory = ({categories}, {id}) => categories.remove(id);
