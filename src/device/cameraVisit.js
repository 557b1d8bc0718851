// Android may kill the app while the camera or the scanner is in front. Their
// pictures still reach the cache, and this note tells the next start to look.
import {settings} from './settings';

const OPENED_AT = 'cameraOpenedAt';

export const SCANS_FOLDER = 'mlkit_docscan_ui_client';

export const isPhoto = name => name.startsWith('rn_image_picker_lib_temp_');

/** When a camera that has not answered was opened, or 0. */
export const cameraOpenedAt = () =>
  settings.get(OPENED_AT).then(Number, () => 0);

// The camera works without the note.
const note = time => settings.set(OPENED_AT, String(time)).catch(() => {});

export const endCameraVisit = () => note(0);

export const visitCamera = async open => {
  // Files give their times in whole seconds.
  await note(Math.floor(Date.now() / 1000) * 1000);
  try {
    return await open();
  } finally {
    await endCameraVisit();
  }
};
