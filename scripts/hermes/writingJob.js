// Writes marks into each PDF with the app's own export, and runs typed text
// through the libraries that the rest of the app relies on.
import {files, runJob} from './job';
import {fromUint8Array} from 'js-base64';
import {describeStep, formatDate, formatSize} from 'localization/formats';
import {assemble} from 'services/exporting/assemble';
import {safeFileName} from 'services/exporting/fileName';
import {titleFromFileName} from 'services/importing/fileNames';
import {wordsOf} from 'services/search/words';
import {checked, detailsRules} from 'utils/inputRules';
import {tools} from './tools';

const MARK = {x: 0.1, y: 0.8, w: 0.6, h: 0.03, turn: 0, color: '#1B3A8C'};
const STROKES = [
  [
    [0, 0],
    [0.5, 1],
    [1, 0],
  ],
];

const exportOf = async (sourcePath, text) => {
  const size = await tools.pdfs.use(tools.storage.locate(sourcePath), pdf =>
    pdf.sizeOf(0),
  );
  const marks = [
    {...MARK, type: 'text', size: 0.012, text},
    {...MARK, type: 'signature', size: 0.002, strokes: STROKES},
    {...MARK, type: 'highlight', size: 0.01, strokes: STROKES},
  ];
  const page = {
    ...size,
    sourcePath,
    sourcePage: 0,
    turn: 0,
    textTurn: 0,
    marks,
  };
  const {bytes} = await assemble(tools, text, [{...page, kind: 'pdf_page'}]);
  await files.write('copy.pdf', bytes);
  const {runs} = await tools.pdfs.use('copy.pdf', pdf => pdf.contentOf(0));
  return {text: runs.map(run => run.text), bytes: fromUint8Array(bytes)};
};

runJob(async ({names, typed}) => {
  const copies = [];
  for (const name of names) {
    copies.push(await exportOf(name, typed));
  }
  const words = [
    checked(detailsRules, {title: ` ${typed} `, category: 'General'}),
    titleFromFileName(`${typed}_(2).pdf`),
    safeFileName(`${typed}/`.repeat(30)),
    wordsOf(typed),
    describeStep({step: 'attach', kind: 'receipt'}),
    formatDate('2001-02-03'),
    formatSize(1234567),
  ];
  return {copies, words};
});
