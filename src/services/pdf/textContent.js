import {breathe} from 'utils/time';

const LONGEST_HOLD_MS = 40;

/**
 * A page's text items and their styles. PDF.js shares the app's thread and works
 * only a little ahead of what we take, so pausing here lets touches through.
 */
export const readTextContent = async page => {
  const reader = page.streamTextContent().getReader();
  const chunks = [];
  let heldSince = Date.now();
  for (let done = false; !done; ) {
    const next = await reader.read();
    done = next.done;
    if (!done) {
      chunks.push(next.value);
    }
    if (Date.now() - heldSince > LONGEST_HOLD_MS) {
      await breathe();
      heldSince = Date.now();
    }
  }
  return {
    items: chunks.flatMap(chunk => chunk.items),
    styles: chunks.reduce((all, chunk) => Object.assign(all, chunk.styles), {}),
  };
};
