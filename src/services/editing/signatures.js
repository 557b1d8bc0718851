import {Mutex} from 'async-mutex';
import {v4 as uuid} from 'uuid';
import AppError from 'utils/AppError';
import {checked, nameRules} from 'utils/inputRules';
import {MAX_SIGNATURES} from 'utils/limits';
import {boxStrokes} from 'utils/marks/strokes';
import {now} from 'utils/time';

// In the pad's points. It also gives a straight line or a dot a box.
const MARGIN = 4;

const labelFrom = name => checked(nameRules, {name}).name;

export const createSignatures = ({db, storage, events}) => {
  const adding = new Mutex();

  const commit = async change => {
    await storage.commit(change);
    events.emit('changed');
  };

  const add = async ({name, strokes: drawn, png}) => {
    if (!drawn.length) {
      throw new AppError('signatureEmpty');
    }
    if ((await db.signatures.all()).length >= MAX_SIGNATURES) {
      throw new AppError('tooManySignatures');
    }
    const {box, strokes} = boxStrokes(drawn, MARGIN);
    const signature = {
      id: uuid(),
      label: labelFrom(name),
      strokes,
      aspectRatio: box.w / box.h,
      pngPath: storage.newPath('image/png'),
      createdAt: now(),
    };
    await commit({
      added: [{path: signature.pngPath, bytes: png}],
      statements: db.signatures.insert(signature),
    });
    return signature;
  };

  return {
    list: () => db.signatures.all(),

    /** Takes {name, strokes, png}, with the strokes as they were drawn on the pad. */
    add: drawing => adding.runExclusive(() => add(drawing)),

    rename: async (id, name) =>
      commit({statements: db.signatures.update(id, {label: labelFrom(name)})}),

    /** Forms that were signed with it keep their own copy of its strokes. */
    remove: ({id, pngPath}) =>
      commit({statements: db.signatures.remove(id), obsolete: [pngPath]}),
  };
};
