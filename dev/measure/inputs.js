import {PDFDocument} from 'pdf-lib';
import {incomingFrom} from '../device/incoming';
import {typeset} from '../samples/typeset.mjs';
import {fillerPages} from './filler.mjs';
import {started} from './services';

const A4_AT_200_DPI = 2339;

export const textPdf = pageCount => typeset(...fillerPages(pageCount));

/** The same pages as pictures only. */
export const scannedPdf = async pageCount => {
  const {files, pdfRenderer, storage} = await started;
  const scan = await PDFDocument.create();
  await storage.withScratch(async folder => {
    await files.write(`${folder}/text`, await textPdf(pageCount));
    for (let index = 0; index < pageCount; index++) {
      const {path} = await pdfRenderer.render(`${folder}/text`, index, {
        longEdge: A4_AT_200_DPI,
      });
      const page = scan.addPage();
      page.drawImage(
        await scan.embedJpg(await files.read(path)),
        page.getSize(),
      );
    }
  });
  return scan.save();
};

/** Imports a file up to the moment that the details screen opens, and gives the form's id. */
export const pick = async bytes => {
  const {importer, staging} = await started;
  await staging.receiveShare([incomingFrom(new Blob([bytes]))]);
  return (await importer.addForms())[0];
};
