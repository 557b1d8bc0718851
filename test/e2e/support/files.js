import {typeset} from '../../../dev/samples/typeset.mjs';

/** A text PDF with a page for each text, as a file chooser takes it. */
export const pdfFile = async (name, ...texts) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(await typeset(...texts)),
});

const drawText = async ({text, type}) => {
  const canvas = new OffscreenCanvas(1240, 1754);
  const pen = canvas.getContext('2d');
  await document.fonts.load('30px Arimo-Regular');
  pen.fillStyle = '#fbfaf6';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.fillStyle = '#222';
  text.split('\n').forEach((line, at) => {
    pen.font = `${line.startsWith('# ') ? 52 : 30}px Arimo-Regular`;
    pen.fillText(line.replace('# ', ''), 100, 160 + 64 * at);
  });
  return new Uint8Array(
    await (await canvas.convertToBlob({type})).arrayBuffer(),
  );
};

/** A picture of a printed page, which only OCR can read. */
export const imageFile = async (page, name, text) => {
  const type = name.endsWith('.png') ? 'image/png' : 'image/jpeg';
  const bytes = await page.evaluate(drawText, {text, type});
  return {name, mimeType: type, buffer: Buffer.from(bytes)};
};

export const CLAIM = 'Attach a copy of photo ID and a receipt. Signature:';
