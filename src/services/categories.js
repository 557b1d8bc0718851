import {v4 as uuid} from 'uuid';
import AppError from 'utils/AppError';
import {checked, nameRules} from 'utils/inputRules';

// Going through capitals makes "Straße" and "STRASSE" one name.
const keyOf = name =>
  name
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toLowerCase()
    .toUpperCase();

/** The category with this name, whatever its case or spacing. */
export const categoryNamed = (categories, name) =>
  categories.find(category => keyOf(category.name) === keyOf(name));

export const createCategories = ({db, storage, formChanges, events}) => {
  // A rename or a deletion reaches the forms too, so it waits its turn with their changes.
  const change = build =>
    formChanges.exclusively(async () => {
      await storage.commit({statements: build(await db.categories.all())});
      events.emit('changed');
    });

  const changeCustom = (id, build) =>
    change(categories => {
      if (categories.some(other => other.id === id && other.builtIn)) {
        throw new AppError('categoryBuiltIn');
      }
      return build(categories.filter(other => other.id !== id));
    });

  const freeName = (others, typed) => {
    const {name} = checked(nameRules, {name: typed});

    if (categoryNamed(others, name)) {
      throw new AppError('categoryTaken');
    }
    return name;
  };

  return {
    add: name =>
      change(others =>
        db.categories.insert({id: uuid(), name: freeName(others, name)}),
      ),

    rename: (id, name) =>
      changeCustom(id, others =>
        db.categories.update(id, {name: freeName(others, name)}),
      ),

    remove: id => changeCustom(id, () => db.categories.remove(id)),
  };
};
