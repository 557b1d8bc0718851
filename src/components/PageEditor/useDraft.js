import {useMemo, useState} from 'react';
import {
  hasChanges,
  marksAfter,
  withFine,
  withMark,
  withoutMark,
} from 'utils/marks/changes';
import {NO_HISTORY, record, redo, undo} from 'utils/marks/history';
import {listFields} from './fields';

/** The form's marks and fields with the unsaved changes made, and ways to make more. */
const useDraft = (pages, stored) => {
  const [history, setHistory] = useState(NO_HISTORY);
  const {past, present: changes, future} = history;

  const shown = useMemo(() => {
    const marks = marksAfter(changes, stored, pages);
    return {marks, fields: listFields({pages, stored, marks, changes})};
  }, [changes, pages, stored]);

  const change = (pageId, make, step) =>
    setHistory(old => record(old, {...make(old.present), pageId}, step));

  return {
    ...shown,
    changes,
    unsaved: hasChanges(changes),
    put: (mark, step) =>
      change(mark.pageId, old => withMark(old, stored, mark), step),
    remove: mark => change(mark.pageId, old => withoutMark(old, stored, mark)),
    callFine: ({page, key}) =>
      change(page.id, old => withFine(old, {pageId: page.id, key})),
    /** Each is {pageId, run}, or false when there is no such step. */
    undo: past.length > 0 && {
      pageId: changes.pageId,
      run: () => setHistory(undo),
    },
    redo: future.length > 0 && {
      pageId: future[0].pageId,
      run: () => setHistory(redo),
    },
  };
};

export default useDraft;
