import {
  around,
  between,
  bottom,
  compact,
  onSameRow,
  overlapX,
  overlapY,
  right,
} from '../geometry';
import {toRows} from '../text/rows';
import {
  asksToSign,
  labelFromName,
  labelFromTooltip,
  lastSentence,
  tidyLabel,
} from './labels';
import {findPrintedFields} from './printedFields';

// No real page has more; the limit bounds the work on a page of noise.
const MOST_FIELDS = 400;
const LABEL_DISTANCE = 0.12;

const isInside = (widget, {blank}) =>
  overlapY(widget.box, blank) > Math.min(widget.box.h, blank.h) * 0.3 &&
  overlapX(widget.box, blank) > 0;

const isJustUnder = (widget, box) =>
  widget.box.y > box.y &&
  widget.box.y - bottom(box) < box.h * 2 &&
  overlapX(widget.box, box) > 0;

const wantsAnswer = ({type, value, readOnly}) =>
  (type === 'text' || type === 'choice') && !readOnly && value.trim() === '';

const printedLabelOf = (widget, lines) => {
  const {box} = widget;
  let beside = null;
  let above = null;
  lines.forEach(line => {
    if (line.box.y > bottom(box) || line.box.y < box.y - 0.05) {
      return;
    }
    const gap = box.x - right(line.box);
    if (gap > -0.01 && gap < LABEL_DISTANCE && onSameRow(line.box, box)) {
      beside = line;
    } else if (
      isJustUnder(widget, line.box) &&
      Math.abs(line.box.x - box.x) < 0.03
    ) {
      above = line;
    }
  });
  // In a table of captioned cells, the text to the left belongs to another cell.
  const isBesideClose =
    beside && box.x - right(beside.box) < LABEL_DISTANCE / 6;
  const text = ((isBesideClose ? beside : above) ?? beside)?.text ?? '';
  return /___|[a-z)]{4}[.]$/i.test(text) ? '' : tidyLabel(lastSentence(text));
};

const widgetField = (widget, printed, lines) => {
  const {box} = widget;
  const tooltip = labelFromTooltip(widget.label ?? '');
  const isTooltipBrief = !tooltip.endsWith('…');
  return {
    label:
      tidyLabel(printed?.label ?? '') ||
      (isTooltipBrief && tooltip) ||
      printedLabelOf(widget, lines) ||
      tooltip ||
      labelFromName(widget.name),
    box: printed ? around(box, between(box, printed.box.x, right(box))) : box,
    blank: box,
  };
};

/** A fillable field stands for the printed blank beneath it, so each counts once. */
const merge = (printed, widgets, lines) => {
  const printedFor = new Map();
  const answering = widgets.filter(
    widget => widget.type !== 'signature' || widget.value,
  );
  const uncovered = printed.filter(field => {
    const widget =
      answering.find(other => isInside(other, field)) ??
      answering.find(
        other =>
          !field.isRuled &&
          isJustUnder(other, field.box) &&
          other.box.x < field.box.x + 0.03,
      );
    if (widget && !printedFor.has(widget)) {
      printedFor.set(widget, field);
    }
    return !widget;
  });
  return [
    ...uncovered.map(field => ({...field, label: tidyLabel(field.label)})),
    ...widgets
      .filter(wantsAnswer)
      .map(widget => widgetField(widget, printedFor.get(widget), lines)),
  ];
};

/** A page's fields to fill in, in reading order. */
export const findFields = ({rows, widgets, isForOffice}) => {
  const printed = findPrintedFields(rows).slice(0, MOST_FIELDS);
  const fields = merge(
    printed,
    widgets.slice(0, MOST_FIELDS),
    rows.flat(),
  ).filter(({box}) => !isForOffice(box));
  // Keys come from labels, not positions, so they outlast a retake or a turn.
  const uses = new Map();
  return toRows(fields)
    .flat()
    .map(({label, box, blank}) => {
      const name = label
        .toLowerCase()
        .replace(/[^a-z\d]/g, '')
        .slice(0, 24);
      uses.set(name, (uses.get(name) ?? 0) + 1);
      return {
        key: `${name}:${uses.get(name)}`,
        label,
        box: compact(box),
        blank: compact(blank),
        isSignature: asksToSign(label),
      };
    });
};
