// Times the readiness check on one very long line.
import {measure, runJob} from './job';
import {studyPage} from 'readiness';

const BOX = {x: 0.1, y: 0.1, w: 0.8, h: 0.02};

runJob(async ({words, lengths}) => {
  const times = [];
  for (const length of lengths) {
    const lines = [{text: words.padEnd(length, words), box: BOX}];
    times.push((await measure(() => studyPage({lines, widgets: []}))).ms);
  }
  return times;
});
