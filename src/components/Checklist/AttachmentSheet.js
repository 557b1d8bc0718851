import Confirm from 'common/Sheet/Confirm';
import MenuSheet from 'common/Sheet/MenuSheet';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {removeAttachment} from 'store/actions';

const words = strings.proofs;

export const RemoveAttachment = ({item, onClose}) => {
  const remove = useRequest(removeAttachment);
  return (
    <Confirm
      danger
      title={words.removeTitle}
      message={words.removeMessage}
      confirmLabel={words.remove}
      busy={remove.busy}
      onConfirm={() => remove.run(item).then(onClose)}
      onCancel={onClose}
    />
  );
};

const AttachmentSheet = ({item, go, onClose}) => (
  <MenuSheet
    title={item.fileName}
    onClose={onClose}
    items={[
      {icon: 'eye', label: words.view, onPress: () => go.file(item)},
      {
        icon: 'trash2',
        color: 'danger',
        label: words.remove,
        onPress: () => go.sheet('removeAttachment', item.id),
      },
    ]}
  />
);

export default AttachmentSheet;
