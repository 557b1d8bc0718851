import useRequest from 'hooks/useRequest';
import {needsReadyConfirm} from 'readiness';
import {setStatus} from 'store/actions';

/** Changes a form's status, asking first before a doubtful form is marked ready. */
const useStatusChange = (form, go) => {
  const change = useRequest(setStatus);
  return status =>
    status === 'ready_to_submit' && needsReadyConfirm(form)
      ? go.sheet('confirmReady')
      : change.run({formId: form.id, status});
};

export default useStatusChange;
