import {MAX_SIGNATURES} from 'utils/limits';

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
  errors: {
    signatureEmpty: 'Draw your signature first.',
    tooManySignatures: `You can keep up to ${MAX_SIGNATURES} signatures. Delete one in Settings to make room.`,
  },
};
