import Confirm from 'common/Sheet/Confirm';
import useRequest from 'hooks/useRequest';
import {notify} from 'utils/notify';

/** Asks before a request that deletes something. `words` is {title, message, confirm, done}. */
const ConfirmRemoval = ({words, action, payload, onRemoved, onClose}) => {
  const {run, busy} = useRequest(action);

  const remove = async () => {
    const {ok} = await run(payload);
    onClose();
    if (ok) {
      onRemoved?.();
    }
    if (ok && words.done) {
      notify(words.done);
    }
  };

  return (
    <Confirm
      danger
      title={words.title}
      message={words.message}
      confirmLabel={words.confirm}
      busy={busy}
      onConfirm={remove}
      onCancel={() => !busy && onClose()}
    />
  );
};

export default ConfirmRemoval;
