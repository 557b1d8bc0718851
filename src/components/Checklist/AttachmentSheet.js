import MenuSheet from 'common/Sheet/MenuSheet';
import strings from 'localization';
import {removeAttachment} from 'store/actions';
import ConfirmRemoval from '../Removal/ConfirmRemoval';

const words = strings.proofs;

export const RemoveAttachment = ({item, onClose}) => (
  <ConfirmRemoval
    words={words.removal}
    action={removeAttachment}
    payload={item}
    onClose={onClose}
  />
);

const AttachmentSheet = ({item, go, onClose}) => (
  <MenuSheet
    title={item.fileName}
    onClose={onClose}
    items={[
      {icon: 'eye', label: words.view, onPress: () => go.file(item)},
      {
        icon: 'trash2',
        color: 'danger',
        label: words.removal.confirm,
        onPress: () => go.sheet('removeAttachment', item.id),
      },
    ]}
  />
);

export default AttachmentSheet;
