import {createPacer} from 'utils/time';

/**
 * A page's text items and their styles. PDF.js shares the app's thread and works
 * only a little ahead of what we take, so pausing here lets touches through.
 */
export const readTextContent = async page => {
  const reader = page.streamTextContent().getReader();
  const chunks = [];
  const pause = createPacer();
  for (let done = false; !done; ) {
    const next = await reader.read();
    done = next.done;
    if (!done) {
      chunks.push(next.value);
    }
    await pause();
  }
  return {
    items: chunks.flatMap(chunk => chunk.items),
    styles: chunks.reduce((all, chunk) => Object.assign(all, chunk.styles), {}),
  };
};
