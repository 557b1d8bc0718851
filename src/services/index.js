import mitt from 'mitt';
import {openDatabase} from 'database';
import {createChecker} from './checking/checker';
import {createFormChanges} from './forms/formChanges';
import {createForms} from './forms/forms';
import {createPages} from './forms/pages';
import {createProofs} from './forms/proofs';
import {createImporter} from './importing/importer';
import {createIntake} from './importing/intake';
import {createReadingQueue} from './importing/readingQueue';
import {createStaging} from './importing/staging';
import {createInspector} from './inspecting';
import {createPdfs} from './pdf';
import {createPagePictures} from './pictures';
import {createAnnotations} from './editing/annotations';
import {createSignatures} from './editing/signatures';
import {createPdfExport} from './exporting';
import {createCategories} from './categories';
import {createSearch} from './search';
import {createBackup} from './backup';
import {createStorage} from './storage';
import {createTextReader} from './text';

// Each service is given the device's parts, the database and the services above it.
const FACTORIES = {
  storage: createStorage,
  pdfs: createPdfs,
  pagePictures: createPagePictures,
  inspector: createInspector,
  textReader: createTextReader,
  checker: createChecker,
  formChanges: createFormChanges,
  reading: createReadingQueue,
  intake: createIntake,
  staging: createStaging,
  importer: createImporter,
  forms: createForms,
  pages: createPages,
  proofs: createProofs,
  annotations: createAnnotations,
  signatures: createSignatures,
  pdfExport: createPdfExport,
  categories: createCategories,
  search: createSearch,
  backup: createBackup,
};

/**
 * `events` announces `changed` (forms, categories or signatures), `staged` (the
 * Import sheet's pages) and `trouble` (an error in background work).
 */
export const createServices = async device => {
  const db = await openDatabase(device.database);
  const services = {...device, db, events: mitt()};
  for (const [name, create] of Object.entries(FACTORIES)) {
    services[name] = create(services);
  }
  await services.storage.prepare();
  return services;
};
