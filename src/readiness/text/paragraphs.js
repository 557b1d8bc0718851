import {around, bottom, overlapX} from '../geometry';
import {PHRASE_BOOK} from '../rules';
import {markerOf} from './marks';

const LINES_LOOKED_BACK = 24;
const NEARLY_FULL = 0.92;
const UNFINISHED =
  /(?:[,/&(-]|\b(?:a|an|the|of|to|for|with|by|in|on|and|or|your|my|is|are|be|must|not|that|this|if|under|please))$/i;
const CARRIES_ON = /^(?:and|or|of|with|is|are|be|must|that|which)\b/i;
const CLOSED = /(?::|:-|__|\.{4})$/;

const lineAbove = (placed, box) => {
  const oldest = Math.max(0, placed.length - LINES_LOOKED_BACK);
  for (let i = placed.length - 1; i >= oldest; i--) {
    const other = placed[i].line.box;
    if (overlapX(other, box) > Math.min(other.w, box.w) / 2) {
      return placed[i];
    }
  }
  return null;
};

// Letter case is no guide: many forms are set in capitals, and OCR confuses it.
const wrapsOnto = (above, {box}, text) => {
  const {paragraph, line} = above;
  const tail = above.text.slice(-12);
  const height = Math.max(line.box.h, box.h);
  const gap = (box.y - bottom(line.box)) / height;
  if (
    above !== paragraph.spans[paragraph.spans.length - 1] ||
    gap > 1.6 ||
    CLOSED.test(tail)
  ) {
    return false;
  }
  if (UNFINISHED.test(tail) || CARRIES_ON.test(text.slice(0, 8))) {
    return true;
  }
  const firstWord = (text.indexOf(' ') + 1 || text.length + 1) / text.length;
  const hadNoRoom =
    line.box.w + firstWord * box.w >
    Math.max(paragraph.widest, box.w) * NEARLY_FULL;
  const isProse = above.text.length > 45;
  return (
    hadNoRoom &&
    gap < (isProse ? 1.1 : 0.55) &&
    height < 1.8 * Math.min(line.box.h, box.h)
  );
};

/** Whether a hyphen at a line's end only splits a word ("re-" and "ceipt"). */
const splitsWord = (before, after) => {
  const head = /([a-z]+)-$/i.exec(before.slice(-30))?.[1];
  const rest = /^[a-z]+/i.exec(after.slice(0, 30))?.[0];
  const {knows} = PHRASE_BOOK;
  return (
    Boolean(head && rest) &&
    (knows(head + rest) || !(knows(head) && knows(rest)))
  );
};

const append = (paragraph, line, text) => {
  const before = paragraph.spans[paragraph.spans.length - 1];
  if (before && !before.text.endsWith('-')) {
    before.text += ' ';
  } else if (before && splitsWord(before.text, text)) {
    before.text = before.text.slice(0, -1);
  }
  const span = {
    paragraph,
    line,
    text,
    start: before ? before.start + before.text.length : 0,
    startInLine: line.text.trimEnd().length - text.length,
  };
  paragraph.spans.push(span);
  paragraph.box = around(paragraph.box, line.box);
  paragraph.widest = Math.max(paragraph.widest, line.box.w);
  return span;
};

/**
 * Joins wrapped lines, column by column, into `{text, box, marker, spans}`.
 * `marker` is the style of a list item's bullet; `spans` lead back to the lines.
 */
export const toParagraphs = rows => {
  const paragraphs = [];
  const placed = [];
  rows.forEach(row => {
    let loneMarker = null;
    row.forEach(line => {
      const whole = line.text.trim();
      const above = lineAbove(placed, line.box);
      const endsAnAge = /\b(?:under|of|age)$/i.test(
        above?.text.slice(-8) ?? '',
      );
      const own = endsAnAge ? null : markerOf(whole);
      const text = whole.slice(own?.length ?? 0);
      const marker = loneMarker ?? (own && {style: own.style, box: line.box});
      loneMarker = text === '' ? marker : null;
      if (text === '') {
        return;
      }
      let paragraph = above?.paragraph;
      if (marker || !above || !wrapsOnto(above, line, text)) {
        paragraph = {
          marker: marker?.style,
          box: marker?.box ?? line.box,
          widest: 0,
          spans: [],
        };
        paragraphs.push(paragraph);
      }
      placed.push(append(paragraph, line, text));
    });
  });
  return paragraphs.map(({marker, box, spans}) => ({
    text: spans.map(span => span.text).join(''),
    marker,
    box,
    spans,
  }));
};
