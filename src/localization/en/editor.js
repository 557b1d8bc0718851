import counted from './counted';

export default {
  close: 'Close editor',
  redo: 'Redo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  tools: {
    text: 'Text box',
    ink: 'Pen',
    highlight: 'Highlight',
    signature: 'Signature',
  },
  hints: {
    text: 'Tap where you want to write',
    ink: 'Draw with one finger, move with two',
    highlight: 'Drag over words, move with two fingers',
    signature: 'Tap where you want to sign',
    tick: 'Tap to add another tick',
  },
  field: (number, total, label) =>
    `Field ${number} of ${total}${label ? `: ${label}` : ''}`,
  fieldsLeft: count => `${counted(count, 'field')} to review`,
  noFieldsLeft: 'No fields left to review',
  fine: 'Fine as is',
  nextField: 'Next field',
  text: 'Text',
  typeHere: 'Type here',
  finishTyping: 'Finish typing',
  unprintable:
    'Some of these letters can’t go into a PDF. You can write them with the pen.',
  smaller: 'Smaller',
  larger: 'Larger',
  tick: 'Tick',
  sign: 'Sign',
  change: 'Change',
  delete: 'Delete',
  deselect: 'Deselect',
  drawings: {
    text: 'Tick',
    ink: 'Pen mark',
    highlight: 'Highlight',
    signature: 'Your signature',
  },
  goToPage: 'Go to a page',
  discardTitle: 'Leave without saving?',
  discardMessage: 'The changes that you just made won’t be kept.',
  errors: {},
};
