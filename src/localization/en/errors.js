import prettyBytes from 'pretty-bytes';
import * as limits from 'utils/limits';

const CANNOT_OPEN =
  "This file can't be opened. Try exporting it again without a password.";
const UNCHANGED = 'Nothing was changed.';
const tooLong = limit => `Use ${limit} characters or fewer.`;

export default {
  pdfLocked: CANNOT_OPEN,
  emptyFile: `${CANNOT_OPEN}\nThe file is empty. Downloading it again may help.`,
  pdfDamaged: `${CANNOT_OPEN}\nIt looks incomplete or damaged. Downloading it again may help.`,
  notPdfOrImage: `${CANNOT_OPEN}\nIt is not a PDF or an image. Downloading the form again may help.`,
  pdfDynamic: `${CANNOT_OPEN}\nThis kind of form needs Adobe Reader on a computer. Ask the issuer for a printable copy.`,
  imageUnreadable:
    'This picture can’t be opened. It may be incomplete, or hold several pages. Try saving it again as a JPEG, PNG or PDF.',
  fileTooLarge: `This file is over the ${limits.MAX_FILE_MB} MB limit. Try a smaller copy.`,
  tooManyPages: `A form can have up to ${limits.MAX_PAGES} pages. Try adding it in parts.`,
  imageTooLarge: `This picture is over the ${limits.MAX_MEGAPIXELS} megapixel limit. Try a smaller copy.`,
  storageFull:
    'Storage is full, so this wasn’t saved. Free some space and try again.',
  cameraDenied:
    'Readyleaf needs the camera to scan paper. You can allow it in Settings. Files, Photos and Paste screenshot work without it.',
  photosDenied:
    'Readyleaf needs your photos only to add the ones you pick. You can allow it in Settings. The other ways to add work without it.',
  cameraUnavailable:
    'No camera is available on this device. Try Files or Photos.',
  scannerUnavailable:
    'The scanner isn’t available right now. Try Take a photo.',
  clipboardEmpty:
    'There’s no picture on the clipboard. Copy a screenshot first, or pick it from Photos.',
  sharedLink:
    'That was a link or text, and Readyleaf never goes online. Download the form first, then share the file.',
  onePageOnly: 'Choose a single page to take this one’s place.',
  lastPage: 'A form needs at least one page.',
  archived: 'This form is archived. Unarchive it to make changes.',
  formGone: 'This form has been deleted.',
  pageGone: 'This page has been removed.',
  newerData:
    'Your forms were saved by a newer Readyleaf. They are safe. Update the app to open them.',
  titleMissing: 'Give the form a title.',
  titleTooLong: tooLong(limits.MAX_TITLE_LENGTH),
  issuerTooLong: tooLong(limits.MAX_ISSUER_LENGTH),
  nameMissing: 'Type a name.',
  nameTooLong: tooLong(limits.MAX_NAME_LENGTH),
  categoryTaken: 'There’s already a category with this name.',
  categoryBuiltIn: 'Built-in categories stay as they are.',
  eraseUnfinished:
    'Your forms are deleted, but some files are left. Use Delete all data once more.',
  notABackup:
    'This isn’t a Readyleaf backup. Choose a zip that was made with Export all data.',
  severalBackups:
    'This zip holds more than one backup. Zip each one by itself, and restore them in turn.',
  backupNewer:
    'This backup was made by a newer Readyleaf. Update the app to restore it.',
  zipUnreadable: `This zip can’t be unpacked. It may be incomplete, damaged or locked with a password. ${UNCHANGED}`,
  backupDamaged: `This backup’s list of forms, readyleaf.json, is damaged. Try another copy. ${UNCHANGED}`,
  backupUnsafe: `This backup points to files outside itself, so it isn’t safe to restore. ${UNCHANGED}`,
  backupTooLarge: ({short}) =>
    `There isn’t room for this backup. Free about ${prettyBytes(
      short,
    )} and try again.`,
  signatureEmpty: 'Draw your signature first.',
  tooManySignatures: `You can keep up to ${limits.MAX_SIGNATURES} signatures. Delete one in Settings to make room.`,
  unknown: 'Something went wrong. Your forms are safe. Please try again.',
};
