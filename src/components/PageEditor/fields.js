import {openFields} from 'readiness';
import {groupBy} from 'utils/lists';
import {fineFieldsAfter} from 'utils/marks/changes';
import {centreOf} from 'utils/marks/frames';

const byPage = marks =>
  new Map(
    groupBy(marks, mark => mark.pageId).map(group => [group[0].pageId, group]),
  );

const fieldId = (page, {key}) => `${page.id}/${key}`;

/**
 * The fields that the strip steps through. One that was settled since the last
 * save stays in the list, no longer `open`, so that the numbers hold still.
 */
export const listFields = ({pages, stored, marks, changes}) => {
  const [storedOn, marksOn] = [stored, marks].map(byPage);
  return pages.flatMap(page => {
    const fineFields = fineFieldsAfter(changes, page);
    const before = new Set(openFields(page, storedOn.get(page.id) ?? []));
    const now = new Set(
      openFields({...page, fineFields}, marksOn.get(page.id) ?? []),
    );
    return (page.findings?.fields ?? [])
      .filter(field => before.has(field) || now.has(field))
      .map(field => ({
        ...field,
        id: fieldId(page, field),
        page,
        open: now.has(field),
      }));
  });
};

/** The open field after `current`, or else from `page` on. It goes round. */
export const nextOpenField = (fields, current, page) => {
  const from = current
    ? fields.indexOf(current) + 1
    : fields.findIndex(field => field.page.index >= page.index);
  return [...fields.slice(Math.max(0, from)), ...fields].find(
    field => field.open && field !== current,
  );
};

const standsOn = (mark, blank) => {
  const [a, b] = [mark, blank].map(centreOf);
  return (
    Math.abs(a.x - b.x) < Math.max(mark.w, blank.w) / 2 &&
    Math.abs(a.y - b.y) < Math.max(mark.h, blank.h) / 2
  );
};

/** `marks` are those of the blank's page. */
export const isSigned = (blank, marks) =>
  marks.some(mark => mark.type === 'signature' && standsOn(mark, blank));

export const freeSignatureLines = (page, marks) =>
  (page.findings?.fields ?? [])
    .filter(field => field.isSignature && !isSigned(field.blank, marks))
    .map(field => ({...field, id: fieldId(page, field), page}));
