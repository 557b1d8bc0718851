import {TextDecoder} from '@kayahr/text-encoding/no-encodings';
import AppError from 'utils/AppError';

export const MANIFEST = 'readyleaf.json';
const FORMAT = 'readyleaf-backup';
const VERSION = 1;

// Each form has a line of its own, so the file is never in memory whole.
const OPENING = '"forms":[';
const CLOSING = ']}';
const NEWLINE = 0x0a;
// This much decodes on Hermes without a visible pause.
const CHUNK_BYTES = 32 * 1024;

// Hermes has an encoder of its own, but no decoder.
const encode = text => new globalThis.TextEncoder().encode(text);
const createDecoder = () => new TextDecoder('utf-8', {fatal: true});

/** Starts the JSON file with what belongs to no form. Forms are added one by one. */
export const startManifest = async (files, folder, shared) => {
  const path = `${folder}/${MANIFEST}`;
  const empty = {format: FORMAT, version: VERSION, ...shared, forms: []};
  let separator = '\n';
  await files.write(
    path,
    encode(JSON.stringify(empty).slice(0, -CLOSING.length)),
  );

  return {
    add: async record => {
      await files.append(path, encode(separator + JSON.stringify(record)));
      separator = ',\n';
    },
    finish: () => files.append(path, encode(`\n${CLOSING}\n`)),
  };
};

/** Each call gives the file's next line, and null after its last. */
const lineReader = (files, path) => {
  const decoder = createDecoder();
  let chunk = new Uint8Array(0);
  let position = 0;

  return async () => {
    const pieces = [];
    for (let end = -1; end < 0; ) {
      if (!chunk.length) {
        chunk = await files.read(path, {position, length: CHUNK_BYTES});
        position += chunk.length;
      }
      if (!chunk.length) {
        break;
      }
      end = chunk.indexOf(NEWLINE);
      const taken = end + 1 || chunk.length;
      pieces.push(decoder.decode(chunk.subarray(0, taken), {stream: true}));
      chunk = chunk.subarray(taken);
    }
    return pieces.length ? pieces.join('').trim() : null;
  };
};

/** Gives the file's `shared` part, and `next()` for each form and then null. */
export const openManifest = async (files, folder) => {
  const path = `${folder}/${MANIFEST}`;
  const nextLine = lineReader(files, path);
  const first = await nextLine();
  // An editor may have laid the same JSON out in another way.
  const byLine = first?.endsWith(OPENING);
  const {forms, ...shared} = JSON.parse(
    byLine ? first + CLOSING : createDecoder().decode(await files.read(path)),
  );
  if (shared.format !== FORMAT) {
    throw new AppError('notABackup');
  }
  if (shared.version > VERSION) {
    throw new AppError('backupNewer');
  }

  const nextByLine = async () => {
    const line = await nextLine();
    if (line === null) {
      throw new AppError('backupDamaged');
    }
    return line === CLOSING ? null : JSON.parse(line.replace(/,$/, ''));
  };

  return {
    shared,
    next: byLine ? nextByLine : async () => forms.shift() ?? null,
  };
};
