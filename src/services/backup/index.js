import {Mutex} from 'async-mutex';
import {eraseAll} from './erasing';
import {exportAll} from './exporting';
import {restore} from './restoring';

/**
 * Work on the whole library, one job at a time. Export and restore tell
 * `onProgress` their {stage, done, total}, and give null when the user backs out.
 */
export const createBackup = services => {
  const lock = new Mutex();
  let job = {};

  const asJob =
    work =>
    (onProgress = () => {}) =>
      lock.runExclusive(() => {
        job = {report: onProgress, stopped: false};
        return work(services, job);
      });

  return {
    exportAll: asJob(exportAll),
    restore: asJob(restore),
    eraseAll: asJob(eraseAll),
    /** Ends an export or a restore after the form that it is working on. */
    stop: () => {
      job.stopped = true;
    },
    share: path => services.sharer.share(path, 'application/zip'),
  };
};
