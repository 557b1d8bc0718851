import {areSameChanges, NO_CHANGES} from './changes';

export const NO_HISTORY = {past: [], present: NO_CHANGES, future: []};

/**
 * Makes `changes` the present. Changes in a row with the same `step`, such as
 * the letters of one answer, are undone together.
 */
export const record = (history, changes, step) => {
  const {past, present} = history;
  if (areSameChanges(changes, present)) {
    return history;
  }
  const earlier = step && step === history.step ? past : [...past, present];
  const before = earlier[earlier.length - 1];
  return areSameChanges(changes, before)
    ? {past: earlier.slice(0, -1), present: before, future: []}
    : {past: earlier, present: changes, future: [], step};
};

export const undo = ({past, present, future}) =>
  past.length
    ? {
        past: past.slice(0, -1),
        present: past[past.length - 1],
        future: [present, ...future],
      }
    : {past, present, future};

export const redo = ({past, present, future}) =>
  future.length
    ? {past: [...past, present], present: future[0], future: future.slice(1)}
    : {past, present, future};
