export default {
  title: 'New signature',
  pad: 'Signature pad',
  hint: 'Sign above the line',
  label: 'Label',
  usualLabel: number => (number > 1 ? `Signature ${number}` : 'My signature'),
  clear: 'Clear',
  discardTitle: 'Leave without saving?',
  discardMessage: 'The signature that you drew won’t be kept.',
  choose: 'Choose a signature',
  drawNew: 'Draw a new signature',
};
