import {useState} from 'react';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import List from 'common/Card/List';
import Section from 'common/Card/Section';
import Icon from 'common/Icon/Icon';
import {Column} from 'common/Layout/Layout';
import Waiting from 'common/Message/Waiting';
import MenuSheet from 'common/Sheet/MenuSheet';
import Touch from 'common/Touch/Touch';
import {Caption, Label, Note} from 'common/Typography/Typography';
import strings from 'localization';
import ConfirmRemoval from '../Removal/ConfirmRemoval';
import NameSheet from './NameSheet';
import styles from './styles';

/** A section of things that the user names. `renaming` and `deleting` are their requests. */
const NamedItems = ({
  words,
  query,
  items,
  nameOf,
  leadOf,
  note,
  renaming,
  deleting,
  onAdd,
}) => {
  const [{step, item: chosen}, setOpen] = useState({});
  const close = () => setOpen({});
  const opens = (next, item) => () => setOpen({step: next, item});

  return (
    <Section
      title={words.title}
      action={
        onAdd && <Button kind="link" label={words.add} onPress={onAdd} />
      }>
      {!items && <Waiting error={query.error} onRetry={query.retry} />}
      {items?.length === 0 && (
        <Card>
          <Note>{words.empty}</Note>
        </Card>
      )}
      {items?.length > 0 && (
        <List>
          {items.map(item => (
            <Touch
              key={item.id}
              style={styles.item}
              onPress={opens('menu', item)}>
              {leadOf(item)}
              <Column grow>
                <Label>{nameOf(item)}</Label>
              </Column>
              <Icon name="ellipsis" />
            </Touch>
          ))}
        </List>
      )}
      {note ? <Caption style={styles.note}>{note}</Caption> : null}
      {step === 'menu' && (
        <MenuSheet
          title={nameOf(chosen)}
          onClose={close}
          items={[
            {
              icon: 'pencil',
              label: strings.settings.rename,
              onPress: opens('rename', chosen),
            },
            {
              icon: 'trash2',
              color: 'danger',
              label: strings.settings.delete,
              onPress: opens('delete', chosen),
            },
          ]}
        />
      )}
      {step === 'rename' && (
        <NameSheet
          title={words.rename}
          label={words.field}
          id={chosen.id}
          name={nameOf(chosen)}
          saving={renaming}
          onClose={close}
        />
      )}
      {step === 'delete' && (
        <ConfirmRemoval
          words={strings.settings.removal(nameOf(chosen), words.deleteMessage)}
          action={deleting}
          payload={chosen}
          onClose={close}
        />
      )}
    </Section>
  );
};

export default NamedItems;
