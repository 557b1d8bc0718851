import {MAX_SIGNATURES} from 'utils/limits';
import counted from './counted';
import general from './general';

const NAMED_AT_MOST = 5;

const wasOrWere = (count, noun) =>
  `${counted(count, noun)} ${count === 1 ? 'was' : 'were'}`;

const named = names =>
  names.slice(0, NAMED_AT_MOST).map(general.quote).join(', ') +
  (names.length > NAMED_AT_MOST
    ? ` and ${names.length - NAMED_AT_MOST} more`
    : '');

export default {
  rename: 'Rename',
  delete: 'Delete',
  removal: (name, message) => ({
    title: `Delete ${general.quote(name)}?`,
    message,
    confirm: 'Delete',
  }),
  signatures: {
    title: 'Signatures',
    add: 'Add signature',
    rename: 'Rename signature',
    field: 'Label',
    empty: 'Draw your signature once, and place it on any form.',
    full: `You can keep up to ${MAX_SIGNATURES}. Delete one to make room for another.`,
    deleteMessage: 'Forms that you have signed with it stay signed.',
  },
  categories: {
    title: 'Categories',
    add: 'Add category',
    rename: 'Rename category',
    field: 'Name',
    empty: 'Add your own, such as Travel or Home.',
    builtIn: names => `Built in: ${names.join(', ')}.`,
    deleteMessage: 'Its forms stay, and move to General.',
  },
  data: {
    title: 'Your data',
    note: 'Your device’s own backup leaves Readyleaf out, so an export is your only backup.',
    export: 'Export all data',
    exportHint: 'Every form and file in one zip',
    restore: 'Restore from a backup',
    restoreHint: 'Adds forms and overwrites nothing',
    erase: 'Delete all data',
    removal: {
      title: 'Delete all data?',
      message:
        'This removes every form, attachment, signature and custom category from this device, and can’t be undone. To keep a copy, export first.',
      confirm: 'Delete all',
      done: 'All data deleted.',
    },
  },
  progress: {
    exporting: 'Making your backup',
    zipping: 'Packing the zip',
    opening: 'Checking your backup',
    restoring: 'Restoring your forms',
    count: (done, total) => `Form ${done + 1} of ${total}`,
    stay: 'Please keep Readyleaf open.',
    stop: 'Stop',
  },
  exported: {
    title: 'Your backup is ready',
    failed: 'No backup was made',
    forms: count => counted(count, 'form'),
    advice:
      'Save it somewhere private, away from this device. It has no password, so anyone who has it can open your forms.',
    share: 'Save or share',
    withoutPdf: titles =>
      `No filled PDF could be made for ${named(
        titles,
      )}. The originals and all that you added are still in the backup.`,
    withLostFiles: titles =>
      `A file of ${named(
        titles,
      )} is missing from this device. The other files are in the zip, but a form with a missing file can’t be restored.`,
  },
  restored: {
    title: 'Restore finished',
    stoppedTitle: 'Restore stopped',
    failed: 'This backup wasn’t restored',
    forms: count =>
      count ? `${counted(count, 'form')} added` : 'No forms added',
    alreadyHere: count => `${wasOrWere(count, 'form')} already here`,
    categories: count =>
      `${count} ${count === 1 ? 'category' : 'categories'} added`,
    signatures: count => `${counted(count, 'signature')} added`,
    signaturesOverLimit: count =>
      `${wasOrWere(
        count,
        'signature',
      )} left out, as you can keep ${MAX_SIGNATURES}. Signed forms stay signed.`,
    damaged: names =>
      `${named(
        names,
      )} couldn’t be restored, as a part is missing or was changed. Try another copy of the backup.`,
    notReached: 'Restore the same backup again to add the rest.',
    storageFull:
      'Storage is full. Free some space, then restore the same backup again to add the rest.',
  },
  zip: {
    name: day => `Readyleaf backup ${day}`,
    forms: 'Forms',
    originals: 'Originals',
    attachments: 'Attachments',
    signatures: 'Signatures',
  },
  privacy: {
    title: 'About privacy',
    points: {
      local: {
        title: general.privacy,
        text: 'Your forms are read, checked and kept here. Readyleaf has no account, ads or analytics, and never goes online.',
      },
      sharing: {
        title: 'You choose what leaves',
        text: 'A PDF or backup that you share goes only where you send it.',
      },
      backup: {
        title: 'An export is your only backup',
        text: 'Readyleaf asks your device to leave its data out of cloud backups. Export before you change device or remove the app.',
      },
      lock: {
        title: 'Your screen lock protects it',
        text: 'Readyleaf relies on your device’s own lock and encryption.',
      },
      google: {
        title: 'About Google Play services',
        text: 'Camera scan is part of Google Play services, which downloads it on first use. They may tell Google that scanning or text reading was used. Take a photo works without the scanner.',
      },
    },
  },
};
