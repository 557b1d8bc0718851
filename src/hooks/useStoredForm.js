import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {loadForm, unwatchForm, watchForm} from 'store/actions';
import {selectWatchedForm} from 'store/selectors';

/** A form with its pages, proofs and attachments, kept fresh while it is on screen. */
const useStoredForm = formId => {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(watchForm(formId));
    return () => {
      dispatch(unwatchForm(formId));
    };
  }, [dispatch, formId]);

  const {form, error} = useSelector(state => selectWatchedForm(state, formId));
  const retry = () => dispatch(loadForm.request(formId, {quiet: true}));
  return {form, error, retry};
};

export default useStoredForm;
