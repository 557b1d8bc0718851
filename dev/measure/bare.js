import {PDFJS_OPTIONS} from 'services/pdf/document';
import {getDocument} from 'unpdf/pdfjs';

/** What we measure against: PDF.js alone, giving each page's text and fields. */
export const readBare = async (bytes, afterPage) => {
  const task = getDocument({...PDFJS_OPTIONS, data: bytes.slice()});
  const pdf = await task.promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    await page.getTextContent();
    await page.getAnnotations();
    page.cleanup();
    afterPage?.(number);
  }
  await task.destroy();
};
