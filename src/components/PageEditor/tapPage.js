import {centreOf, holds} from 'utils/marks/frames';
import {findAt} from 'utils/marks/handling';
import {isFreehand, isTick} from 'utils/marks/looks';
import {textAt, textOn, tickIn} from 'utils/marks/newMarks';
import {toTick} from 'utils/marks/textBoxes';

export const WHOLE_PAGE = {x: 0, y: 0, w: 1, h: 1};

const REACH = 10;

/** Does what a tap on `point` means. `shown` is the page's size on screen. */
export const tapPage = ({editor, signing}, point, shown) => {
  const {page, paper, marks, fields, selected, tool} = editor;
  const fieldUnder = mark =>
    fields.find(({blank}) => holds(blank, centreOf(mark), mark.h / 2));
  const asTarget = mark => ({
    ...mark,
    act: () => editor.select(mark, fieldUnder(mark)),
  });

  // From the bottom up: a highlighted blank can still be filled in.
  const targets = [
    ...marks.filter(({type}) => type === 'highlight').map(asTarget),
    ...fields
      .filter(({open}) => open)
      .map(field => ({
        ...field.blank,
        act: () =>
          tool === 'signature'
            ? signing.signAt({field})
            : editor.select(textOn(page, field.blank), field),
      })),
    ...paper.tickBoxes.map(box => ({
      ...box,
      act: () => {
        editor.put(tickIn(page, box));
        editor.letGo();
      },
    })),
    ...marks.filter(({type}) => type === 'ink').map(asTarget),
    ...marks.filter(mark => !isFreehand(mark)).map(asTarget),
    ...(selected ? [asTarget(selected)] : []),
  ];

  const target = findAt(targets, point, shown, REACH);
  if (target) {
    target.act();
  } else if (!holds(WHOLE_PAGE, point) || (selected && !isTick(selected))) {
    editor.letGo();
  } else if (selected) {
    editor.add(toTick(textAt(page, point, selected.size), page));
  } else if (tool === 'signature') {
    signing.signAt({point});
  } else {
    editor.select(textAt(page, point));
  }
};
