import counted from './counted';

export default {
  unnamed: 'Form',
  contents: 'What to include',
  formOnly: 'Form only',
  withProofs: count => `With ${counted(count, 'attachment')}`,
  preparing: 'Preparing your PDF…',
  pages: count => counted(count, 'page'),
  copyNote: 'This is a copy. Your original stays as it is.',
  large: 'This may be too large for email or an upload page.',
  unprintableTitle: 'Some letters can’t go into the PDF',
  unprintableAt: (page, text) => `Page ${page}: “${text}”`,
  unprintableMore: count => `And ${count} more.`,
  unprintableHelp:
    'They will show as empty squares. You can write them with the pen instead.',
  share: 'Share',
  shareAnyway: 'Share anyway',
};
