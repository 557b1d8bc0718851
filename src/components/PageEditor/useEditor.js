import {useState} from 'react';
import {caretOf} from 'utils/marks/handling';
import {isWriting} from 'utils/marks/looks';
import {textOn} from 'utils/marks/newMarks';
import {withText} from 'utils/marks/textBoxes';
import {closeUp, inSight} from '../PageCanvas/focus';
import useOpenPage from '../PageCanvas/useOpenPage';
import {nextOpenField} from './fields';
import useDraft from './useDraft';

/** Where the user is in a form (page, tool, field, selected mark) and what moves them on. */
const useEditor = (pages, stored, firstPageId) => {
  const draft = useDraft(pages, stored);
  const {at, open, paper} = useOpenPage(pages, firstPageId);
  const [tool, setTool] = useState('text');
  // A text box joins the draft only once it has text, so it is held here.
  const [selection, setSelection] = useState(null);
  const [fieldId, setFieldId] = useState(null);
  const [focus, setFocus] = useState(null);

  const {page} = paper;
  const marks = draft.marks.filter(mark => mark.pageId === page.id);
  const fields = draft.fields.filter(field => field.page.id === page.id);
  const field = fields.find(({id}) => id === fieldId);
  const held = selection?.mark;
  const selected =
    held?.pageId === page.id && held.pageTurn === page.turn ? held : null;

  /** Selects a mark or nothing, on a field or none, and looks there. */
  const turnTo = ({mark, onField, look, nextTool = 'text'} = {}) => {
    const pageTurn = (onField?.page ?? page).turn;
    setSelection(mark ? {mark: {...mark, pageTurn}, visit: {}} : null);
    setFieldId(onField?.id);
    setFocus(look);
    setTool(nextTool);
  };

  const letGo = (nextTool = tool) => turnTo({onField: field, nextTool});

  const select = (mark, onField) =>
    turnTo({
      mark,
      onField,
      look: isWriting(mark)
        ? closeUp(onField?.box ?? mark, caretOf(mark, onField?.page ?? page))
        : inSight(mark),
    });

  const put = (mark, step) => draft.put({...mark, pageTurn: page.turn}, step);

  const update = (mark, {step, look} = {}) => {
    put(mark, step);
    setSelection(old => old && {...old, mark});
    setFocus(look);
  };

  const openPage = pageId => {
    open(pageId);
    turnTo({nextTool: tool});
  };

  const goToField = next => {
    if (!next) {
      return letGo('text');
    }
    open(next.page.id);
    return next.isSignature
      ? turnTo({onField: next, look: closeUp(next.box), nextTool: 'signature'})
      : select(textOn(next.page, next.blank), next);
  };

  const upcoming = nextOpenField(draft.fields, field, page);

  const travel = step =>
    step
      ? () => {
          step.run();
          openPage(step.pageId);
        }
      : undefined;

  return {
    ...{draft, at, paper, page, marks, fields, field, tool, selected, focus},
    ...{select, letGo, put, update, openPage, goToField},
    /** Changes with each tap that selects a mark, the same mark too. */
    visit: selection?.visit,
    hasNextField: Boolean(upcoming),
    nextField: () => goToField(upcoming),
    undo: travel(draft.undo),
    redo: travel(draft.redo),

    add: (mark, onField) => {
      put(mark);
      turnTo({mark, onField, look: closeUp(mark)});
    },

    type: text => {
      const mark = withText(selected, text, page);
      update(mark, {step: selection.visit, look: inSight(caretOf(mark, page))});
    },

    removeSelected: () => {
      draft.remove(selected);
      letGo();
    },

    callFine: () => {
      draft.callFine(field);
      goToField(upcoming);
    },
  };
};

export default useEditor;
