import AppError from 'utils/AppError';
import {MAX_FILE_BYTES} from 'utils/limits';

const CAMERA_FAULTS = {
  denied: 'cameraDenied',
  unavailable: 'cameraUnavailable',
};

/** The way in for every file, be it a form, a proof or a retaken page. */
export const createIntake = ({sources, permissions, storage, inspector}) => {
  // The scanner never reports a refusal, so we ask before opening it.
  const withCamera = open => async () => {
    const fault = CAMERA_FAULTS[await permissions.requestCamera()];
    if (fault) {
      throw new AppError(fault);
    }
    return open();
  };

  const openers = {
    files: () => sources.pickFiles(),
    photos: () => sources.pickPhotos(),
    scan: withCamera(() => sources.scan()),
    camera: withCamera(() => sources.takePhoto()),
    paste: async () => {
      const pasted = await sources.paste();
      if (!pasted.length) {
        throw new AppError('clipboardEmpty');
      }
      return pasted;
    },
  };

  const receiveOne = async (file, keep) => {
    if (file.size > MAX_FILE_BYTES) {
      throw new AppError('fileTooLarge');
    }
    await storage.withScratch(async folder => {
      const copy = `${folder}/incoming`;
      await file.saveTo(copy);
      const parts = await inspector.inspect(copy);
      try {
        await keep(file, parts);
      } finally {
        await Promise.all(parts.map(({path}) => storage.discard(path)));
      }
    });
  };

  return {
    /** The files that the user chooses from a source; none after a cancel. */
    obtain: source => storage.writing(openers[source]),

    /**
     * Checks a copy of each file and gives its parts to `keep(file, parts)`.
     * One bad file does not stop the others.
     */
    receive: async (files, keep) => {
      const refusals = [];
      for (const file of files) {
        try {
          await receiveOne(file, keep);
        } catch (error) {
          refusals.push({name: file.name, error});
          // A share that found no room stays with its sender and comes again.
          if (file.key && error.code === 'storageFull') {
            continue;
          }
        }
        // A copy that will not go now is cleared at the next start.
        await file.release().catch(() => {});
      }
      return {kept: files.length - refusals.length, refusals};
    },
  };
};
