// PDFs that are awkward to write on, for Jest and the browser tests alike.
import {degrees, PDFDocument} from 'pdf-lib';

const WORDS = 'This page has enough printed words to be read as text';

/** A page for each {rotate, crop}, with words that are upright in a viewer. */
export const shapedPdf = async (...shapes) => {
  const pdf = await PDFDocument.create();
  for (const {rotate = 0, crop} of shapes) {
    const page = pdf.addPage([600, 800]);
    page.setRotation(degrees(rotate));
    page.setCropBox(...(crop ?? [0, 0, 600, 800]));
    page.drawText(WORDS, {x: 300, y: 400, size: 8, rotate: degrees(rotate)});
  }
  return pdf.save();
};

/** A filled name, an empty city with an opaque ground, and two boxes of which one is ticked. */
export const fillablePdf = async (change = () => {}) => {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([600, 800]);
  const form = pdf.getForm();
  page.drawText(WORDS, {x: 60, y: 740, size: 12});
  const name = form.createTextField('Name');
  name.setText('Zoë Sample');
  name.addToPage(page, {x: 60, y: 680, width: 240, height: 20});
  const city = form.createTextField('City');
  city.addToPage(page, {x: 60, y: 630, width: 240, height: 20});
  for (const [at, label] of ['Yes', 'No'].entries()) {
    const box = form.createCheckBox(label);
    box.addToPage(page, {x: 54 + 120 * at, y: 554, width: 12, height: 12});
  }
  form.getCheckBox('Yes').check();
  form.updateFieldAppearances();
  await change(pdf, form);
  return pdf.save({updateFieldAppearances: false});
};
