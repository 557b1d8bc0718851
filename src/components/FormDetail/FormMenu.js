import Confirm from 'common/Sheet/Confirm';
import MenuSheet from 'common/Sheet/MenuSheet';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {deleteForm, recheckForm} from 'store/actions';
import {groupBy} from 'utils/lists';
import {notify} from 'utils/notify';

const words = strings.form;

const originalsOf = ({pages, title}) =>
  groupBy(
    pages.filter(({kind}) => kind === 'pdf_page'),
    ({sourcePath}) => sourcePath,
  ).map(([{sourceName, sourcePath}]) => ({
    fileName: sourceName ?? title,
    path: sourcePath,
    mime: 'application/pdf',
  }));

export const DeleteForm = ({form, onClose, onDeleted}) => {
  const remove = useRequest(deleteForm);
  const confirm = async () => {
    if ((await remove.run(form.id)).ok) {
      notify(words.deleted);
      onDeleted?.();
    }
  };
  return (
    <Confirm
      danger
      title={words.deleteTitle}
      message={words.deleteMessage}
      confirmLabel={words.delete}
      busy={remove.busy}
      onConfirm={confirm}
      onCancel={onClose}
    />
  );
};

const FormMenu = ({form, go, onClose}) => {
  const recheck = useRequest(recheckForm);
  const changes = [
    {icon: 'pencil', label: words.editDetails, onPress: go.details},
    {icon: 'tag', label: words.changeStatus, onPress: () => go.sheet('status')},
    {
      icon: 'refreshCw',
      label: words.recheck,
      onPress: async () =>
        (await recheck.run(form.id)).ok && notify(words.rechecked),
    },
  ];

  return (
    <MenuSheet
      title={words.more}
      onClose={onClose}
      items={[
        ...(form.status === 'archived' ? [] : changes),
        ...originalsOf(form).map(file => ({
          icon: 'fileText',
          label: words.readOriginal,
          hint: file.fileName,
          onPress: () => go.file(file),
        })),
        {
          icon: 'trash2',
          color: 'danger',
          label: words.delete,
          onPress: () => go.sheet('delete'),
        },
      ]}
    />
  );
};

export default FormMenu;
