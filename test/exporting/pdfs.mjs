// PDFs that are awkward to write on, for Jest and the browser tests alike.
import {Buffer} from 'node:buffer';
import {createHash} from 'node:crypto';
import {degrees, PDFDocument, PDFHexString, PDFRawStream} from 'pdf-lib';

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

const PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);

const md5 = (...parts) =>
  createHash('md5')
    .update(Buffer.concat(parts.map(part => Buffer.from(part))))
    .digest();

const rc4 = (key, bytes) => {
  const state = Array.from({length: 256}, (_, at) => at);
  const swap = (a, b) => ([state[a], state[b]] = [state[b], state[a]]);
  for (let i = 0, j = 0; i < 256; i++) {
    swap(i, (j = (j + state[i] + key[i % key.length]) % 256));
  }
  let [i, j] = [0, 0];
  return Buffer.from(bytes).map(byte => {
    swap((i = (i + 1) % 256), (j = (j + state[i]) % 256));
    // eslint-disable-next-line no-bitwise
    return byte ^ state[(state[i] + state[j]) % 256];
  });
};

/** Locks a PDF's streams with an owner's password only (ISO 32000, 7.6.3, revision 2). */
export const ownerLocked = async bytes => {
  const pdf = await PDFDocument.load(await bytes, {updateMetadata: false});
  const {context} = pdf;
  const id = md5('id');
  const owner = rc4(md5('owner').subarray(0, 5), PADDING);
  const key = md5(PADDING, owner, [196, 255, 255, 255], id).subarray(0, 5);
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) {
      const own = md5(key, [ref.objectNumber, 0, 0, 0, 0]).subarray(0, 10);
      context.assign(
        ref,
        PDFRawStream.of(object.dict, rc4(own, object.contents)),
      );
    }
  }
  const [O, U, ID] = [owner, rc4(key, PADDING), id].map(value =>
    PDFHexString.of(value.toString('hex')),
  );
  Object.assign(context.trailerInfo, {
    Info: undefined,
    ID: context.obj([ID, ID]),
    Encrypt: context.obj({Filter: 'Standard', V: 1, R: 2, P: -60, O, U}),
  });
  return pdf.save({useObjectStreams: false, updateFieldAppearances: false});
};
