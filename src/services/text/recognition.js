import {addTurns, reverseTurn, turnBox} from 'utils/boxes';
import {lengthOf, sumOf} from './geometry';
import {uprightTurnOf} from './layout';
import {runsOfRecognized} from './recognizedRuns';

// iOS rates many lines that it read rightly at exactly 0.5.
const SURE = 0.5;
const GOOD_READ = 0.6;
const FEWEST_CHARACTERS = 20;
// Another turn must read this many times as much, so that noise turns no page.
const CLEARLY_BETTER = 1.5;
const WORD = /[^\s\d!-/:-@[-`{-~]{3}/;

export const confidenceOf = runs =>
  sumOf(runs, run => run.confidence * run.text.length) / (lengthOf(runs) || 1);

const sureLengthOf = runs =>
  lengthOf(runs.filter(run => run.confidence >= SURE && WORD.test(run.text)));

export const hasSureText = runs => sureLengthOf(runs) >= FEWEST_CHARACTERS;

const isGoodRead = runs => hasSureText(runs) && confidenceOf(runs) >= GOOD_READ;

const turnBack = (run, turned, turn, picture) => {
  const {x, y} = turnBox(
    {x: run.x / turned.width, y: run.y / turned.height, w: 0, h: 0},
    reverseTurn(turn),
  );
  return {
    ...run,
    x: x * picture.width,
    y: y * picture.height,
    angle: run.angle - turn,
  };
};

/** The runs on a picture, in its pixels. After a poor read it tries the other turns. */
export const recognizeRuns = async ({images, recognizer, storage}, picture) => {
  const recognize = async ({path}) =>
    runsOfRecognized((await recognizer.recognize(path)).lines);

  let best = await recognize(picture);
  // Lines that were found but make no sense are most likely upside down.
  const likeliest = addTurns(uprightTurnOf(best), 180) || 180;
  for (const turn of new Set([likeliest, 90, 270, 180])) {
    if (isGoodRead(best)) {
      break;
    }
    const turned = await storage.writing(() => images.turn(picture, turn));
    const runs = await recognize(turned).finally(() =>
      storage.discard(turned.path),
    );
    if (
      hasSureText(runs) &&
      sureLengthOf(runs) > CLEARLY_BETTER * sureLengthOf(best)
    ) {
      best = runs.map(run => turnBack(run, turned, turn, picture));
    }
  }
  return best;
};
