// Two facts that PDF.js does not report, found in the bytes that it asks for.
const SLASH = '/'.charCodeAt(0);
const LONGEST_MATCH = 24;

const finderOf = (initial, pattern) => bytes => {
  const code = initial.charCodeAt(0);
  for (let at = 0; (at = bytes.indexOf(SLASH, at) + 1); ) {
    if (
      bytes[at] === code &&
      pattern.test(
        String.fromCharCode(...bytes.subarray(at, at + LONGEST_MATCH)),
      )
    ) {
      return true;
    }
  }
  return false;
};

/** The catalog's flag for a form that only an XFA viewer can draw. */
export const asksForRendering = finderOf('N', /^NeedsRendering\s+true/);

// An image's dictionary is never compressed or encrypted. The end of a range may
// cut one of these names in two, but not both.
const IMAGE_NAMES = [finderOf('I', /^Image\b/), finderOf('H', /^Height\b/)];

export const declaresImage = bytes => IMAGE_NAMES.some(isIn => isIn(bytes));
