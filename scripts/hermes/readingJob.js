// Takes each file from inspection to verdict with the app's own code.
import {files, measure, runJob} from './job';
import {assessForm, isUnclear, studyPage} from 'readiness';
import {createInspector} from 'services/inspecting';
import {createTextReader} from 'services/text';
import {breathe} from 'utils/time';
import {readBare} from '../../dev/measure/bare';
import {tools} from './tools';

const inspector = createInspector(tools);
const reader = createTextReader(tools);

const readPages = async (sourcePath, {mime, pageCount}) => {
  const kind = mime === 'application/pdf' ? 'pdf_page' : 'image';
  const pages = [];
  for (let sourcePage = 0; sourcePage < pageCount; sourcePage++) {
    pages.push(await reader.read({sourcePath, sourcePage, kind, turn: 0}));
    await breathe();
  }
  await reader.close();
  return pages;
};

const formOf = readings => ({
  title: 'Form',
  titleTyped: false,
  notes: '',
  category: 'General',
  annotations: [],
  predictions: [],
  attachmentCount: 0,
  pages: readings.map((reading, index) => ({
    id: `page-${index}`,
    readState: isUnclear(reading) ? 'unclear' : 'read',
    fineFields: [],
    findings: studyPage(reading),
  })),
});

const take = async name => {
  const path = tools.storage.locate(name);
  const [part] = await inspector
    .inspect(path)
    .catch(error => [{refused: error.code ?? String(error)}]);
  if (part.refused) {
    return {found: part};
  }
  const reading = await measure(() => readPages(name, part));
  const study = await measure(() => formOf(reading.result));
  const verdict = await measure(() => assessForm(study.result));
  const bare =
    part.mime === 'application/pdf' &&
    (await measure(async () => readBare(await files.read(path))));
  return {
    found: {pages: reading.result, form: study.result, verdict: verdict.result},
    times: bare && {
      reading: reading.ms,
      bare: bare.ms,
      check: study.ms + verdict.ms,
      rerun: verdict.ms,
      longestHold: reading.longestHold,
    },
  };
};

runJob(async ({names}) => {
  // The first file also loads the libraries, so it is taken twice.
  await take(names[0]);
  const results = [];
  for (const name of names) {
    results.push(await take(name));
  }
  return results;
});
