import MenuSheet from 'common/Sheet/MenuSheet';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {deleteForm, recheckForm} from 'store/actions';
import {groupBy} from 'utils/lists';
import {notify} from 'utils/notify';
import ConfirmRemoval from '../Removal/ConfirmRemoval';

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

export const DeleteForm = ({form, onClose, onDeleted}) => (
  <ConfirmRemoval
    words={words.removal}
    action={deleteForm}
    payload={form.id}
    onRemoved={onDeleted}
    onClose={onClose}
  />
);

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
          label: words.removal.confirm,
          onPress: () => go.sheet('delete'),
        },
      ]}
    />
  );
};

export default FormMenu;
