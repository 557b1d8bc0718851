const BULLETS = '•·▪■□☐☑☒◻◼◦○●◯❏❑❒✓✔✦❖◆◇➢➤►▶‣⃞▢⬜\\ue000-\\uf8ff';

/** A run of underscores or leader dots, with any slashes of a date inside it. */
export const BLANK =
  '(?:_{3,}|_ _ _|\\.{5,}|_{2}(?=\\s?/))(?:[\\s/()-]{0,3}(?:_+|\\.{3,}))*';
export const BULLET = `[${BULLETS}]|\\[\\s?[xX_]?\\s?\\]`;

// OCR reads a bullet or a tick box as a stray letter or sign.
const MISREAD_BULLET =
  '(?:[-–—*+>«»©®¢°=~|§¨]{1,2}|[deoq0]|[[(]?[clo01]?[\\]j])(?:\\s|$)';

const MARKERS = [
  ['number', /^\(?\d{1,2}[.)](?!\d+\b)\s*/],
  ['letter', /^\(?(?:[a-h]|[ivx]{1,4})(?:\)|\.(?:\s|$))\s*/i],
  [
    'bullet',
    new RegExp(`^(?:${BULLET}|${MISREAD_BULLET}|_{2,7}(?!_))\\s*`, 'i'),
  ],
];

/** The list marker that a line starts with, as `{style, length}`, or null. */
export const markerOf = text => {
  const head = text.slice(0, 12);
  for (let i = 0; i < MARKERS.length; i++) {
    const match = MARKERS[i][1].exec(head);
    if (match) {
      return {style: MARKERS[i][0], length: match[0].length};
    }
  }
  return null;
};
