import Chip from 'common/Chip/Chip';
import ChoiceSheet from 'common/Sheet/ChoiceSheet';
import Confirm from 'common/Sheet/Confirm';
import useRequest from 'hooks/useRequest';
import strings from 'localization';
import {setStatus} from 'store/actions';
import useStatusChange from './useStatusChange';

const words = strings.form;

export const ConfirmReady = ({form, onClose}) => {
  const change = useRequest(setStatus);
  return (
    <Confirm
      title={words.readyConfirm}
      cancelLabel={words.notYet}
      confirmLabel={words.markReady}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        change.run({formId: form.id, status: 'ready_to_submit'});
      }}
    />
  );
};

const StatusSheet = ({form, go, onClose}) => {
  const changeStatus = useStatusChange(form, go);
  return (
    <ChoiceSheet
      title={words.changeStatus}
      value={form.status}
      choices={Object.entries(words.statuses).map(([value, label]) => ({
        value,
        label,
        badge: value === form.suggestedStatus && (
          <Chip tone="accent" label={words.suggested} />
        ),
      }))}
      onClose={onClose}
      onChoose={changeStatus}
    />
  );
};

export default StatusSheet;
