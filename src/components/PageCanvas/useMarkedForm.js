import {useState} from 'react';
import useQuery from 'hooks/useQuery';
import useStoredForm from 'hooks/useStoredForm';
import {loadMarks} from 'store/actions';

/** A form and its whole marks. Strokes are bulky, so they load again only if they may have moved. */
const useMarkedForm = formId => {
  const {form, error, retry} = useStoredForm(formId);
  const marks = useQuery(loadMarks, {
    formId,
    version: form && [form.updatedAt, form.pages.map(({turn}) => turn)],
  });

  // A refresh that fails must not close an editor that has unsaved marks.
  const [last, setLast] = useState({});
  if (
    form &&
    marks.value &&
    (last.form !== form || last.marks !== marks.value)
  ) {
    setLast({form, marks: marks.value});
  }

  return {
    ...last,
    error: error ?? marks.error,
    retry: error ? retry : marks.retry,
  };
};

export default useMarkedForm;
