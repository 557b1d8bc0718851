import {useState} from 'react';
import Icon from 'common/Icon/Icon';
import useQuery from 'hooks/useQuery';
import strings from 'localization';
import {
  addCategory,
  deleteCategory,
  loadCategories,
  renameCategory,
} from 'store/actions';
import NamedItems from './NamedItems';
import NameSheet from './NameSheet';

const nameOf = ({name}) => name;
const tagIcon = () => <Icon name="tag" />;

const Categories = () => {
  const {value: categories, ...query} = useQuery(loadCategories, null, {
    live: true,
  });
  const [adding, setAdding] = useState(false);
  const words = strings.settings.categories;
  const fixed = categories?.filter(({builtIn}) => builtIn);

  return (
    <>
      <NamedItems
        words={words}
        query={query}
        items={categories?.filter(({builtIn}) => !builtIn)}
        nameOf={nameOf}
        leadOf={tagIcon}
        note={fixed && words.builtIn(fixed.map(nameOf))}
        renaming={renameCategory}
        deleting={deleteCategory}
        onAdd={() => setAdding(true)}
      />
      {adding && (
        <NameSheet
          title={words.add}
          label={words.field}
          saving={addCategory}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
};

export default Categories;
