const SLASH = '/'.charCodeAt(0);
const N = 'N'.charCodeAt(0);
const FLAG = /^\/NeedsRendering\s+true/;
const ASKS_FOR_READER = /adobe|acrobat|please wait/i;

/** Whether these bytes set the catalog's XFA flag, which PDF.js does not report. */
export const asksForRendering = bytes => {
  for (let at = 0; (at = bytes.indexOf(SLASH, at)) >= 0; at++) {
    if (
      bytes[at + 1] === N &&
      FLAG.test(String.fromCharCode(...bytes.subarray(at, at + 24)))
    ) {
      return true;
    }
  }
  return false;
};

/** A form that was flattened can keep its XFA parts, but has a real page. */
export const isPlaceholder = async page => {
  const {items} = await page.getTextContent();
  return items.length
    ? ASKS_FOR_READER.test(items.map(item => item.str).join(''))
    : !(await page.getOperatorList()).fnArray.length;
};
