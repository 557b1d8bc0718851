import {
  cameraOpenedAt,
  endCameraVisit,
  isPhoto,
  SCANS_FOLDER,
} from '../cameraVisit';
import {entriesOf, files} from '../files';
import {fromCopy} from '../incomingFile';

/** Android. Hands over, once, what the camera or scanner made for an app that had been killed. */
export const collectStrandedPictures = async onShare => {
  const openedAt = await cameraOpenedAt();
  if (!openedAt) {
    return;
  }
  await endCameraVisit();

  const cached = await entriesOf(files.cacheDir);
  const scans = await entriesOf(`${files.cacheDir}/${SCANS_FOLDER}`);
  const pictures = [
    ...cached.filter(({name}) => isPhoto(name)),
    // The scanner names its pages by rising numbers.
    ...scans.sort((a, b) => parseInt(a.name, 10) - parseInt(b.name, 10)),
  ].filter(({size, mtime}) => size > 0 && mtime >= openedAt);

  if (pictures.length) {
    await onShare(pictures.map(({path}) => fromCopy({path})));
  }
};
