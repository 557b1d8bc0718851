import {boxWithin} from 'services/text/geometry';

const typeOf = ({fieldType, checkBox, radioButton}) =>
  checkBox || radioButton
    ? 'check'
    : {Tx: 'text', Ch: 'choice', Sig: 'signature'}[fieldType];

const VALUES = {
  text: ({fieldValue}) => [fieldValue ?? []].flat().join(' '),
  choice: ({fieldValue, options}) =>
    [fieldValue ?? []]
      .flat()
      .map(
        chosen =>
          options.find(option => option.exportValue === chosen)?.displayValue ??
          chosen,
      )
      .join(', '),
  // All the buttons of a group hold the value of the one that is on.
  check: ({fieldValue, exportValue, buttonValue}) =>
    fieldValue !== 'Off' && fieldValue === (buttonValue ?? exportValue)
      ? fieldValue
      : '',
  signature: () => '',
};

const tidy = text => (text ?? '').replace(/\r\n?/g, '\n').trim();

const describe = annotation => {
  if (annotation.subtype === 'FreeText') {
    const value = tidy(
      annotation.contentsObj?.str || annotation.textContent?.join('\n'),
    );
    return value && {name: '', label: '', type: 'text', value, readOnly: true};
  }
  const type = annotation.subtype === 'Widget' && typeOf(annotation);
  return (
    type && {
      name: annotation.fieldName ?? '',
      label: tidy(annotation.alternativeText),
      type,
      value: tidy(VALUES[type](annotation)),
      readOnly: Boolean(annotation.readOnly),
    }
  );
};

/** Whether the renderer's picture of a page leaves out this widget's value. */
export const isLeftOutBy = (pdfRenderer, {name, readOnly}) =>
  !name && readOnly
    ? !pdfRenderer.drawsTypedText
    : !pdfRenderer.drawsFieldValues;

/**
 * The fillable fields that show on a page. Text that another app typed onto the
 * page counts as a nameless field that is filled and read-only.
 */
export const widgetsOf = (annotations, viewport) =>
  annotations.flatMap(annotation => {
    const widget = !annotation.hidden && describe(annotation);
    if (!widget) {
      return [];
    }
    const {rect} = annotation;
    const from = viewport.convertToViewportPoint(rect[0], rect[1]);
    const to = viewport.convertToViewportPoint(rect[2], rect[3]);
    widget.box = boxWithin(viewport, from[0], from[1], to[0], to[1]);
    return widget.box.w && widget.box.h ? [widget] : [];
  });
