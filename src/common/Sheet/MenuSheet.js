import List from '../Card/List';
import ListRow from '../Card/ListRow';
import Sheet from './Sheet';

/** `items` are ListRow props; false ones are left out. Choosing one closes the sheet. */
const MenuSheet = ({title, items, role, onClose}) => (
  <Sheet title={title} onClose={onClose}>
    <List role={role}>
      {items.filter(Boolean).map(({onPress, ...item}, at) => (
        <ListRow
          key={at}
          {...item}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </List>
  </Sheet>
);

export default MenuSheet;
