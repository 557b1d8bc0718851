import counted from './counted';

export default {
  title: 'Add a form',
  untitled: 'Untitled form',
  sources: {
    files: {name: 'Files', hint: 'A PDF or an image'},
    photos: {name: 'Photos', hint: 'One or several pages'},
    scan: {name: 'Camera scan', hint: 'For anything on paper'},
    paste: {name: 'Paste screenshot', hint: 'From the clipboard'},
    camera: {name: 'Take a photo'},
  },
  openSettings: 'Open Settings',
  working: 'Getting it ready…',
  pageCount: count => counted(count, 'page'),
  pagesHint: 'Tap a page to turn, move or remove it',
  formCount: count => (count === 1 ? 'One form' : `${count} forms`),
  add: count => (count === 1 ? 'Add as one form' : `Add as ${count} forms`),
  asProof: 'Attach to a form instead',
  whichForm: 'Attach to which form?',
  findForm: 'Find by title',
  noForms: 'No form to attach this to. Archived forms can’t be changed.',
  whichItem: 'What does it prove?',
  noItem: 'Something else',
  attached: title => `Attached to ${title}.`,
  discardTitle: 'Discard these pages?',
  discardMessage: 'They haven’t been added to a form yet.',
  keep: 'Keep them',
};
