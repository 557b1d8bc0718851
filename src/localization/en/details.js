export default {
  title: 'Form details',
  remaining: count => `${count} more after this one`,
  titleField: 'Title',
  issuer: 'Issuer (optional)',
  issuerHint: 'Who is asking for this form?',
  category: 'Category',
  suggestion: category => `Suggested: ${category}`,
  dueDate: 'Due date (optional)',
  notes: 'Notes',
  notesHint: 'Anything else you were told to send',
  discardTitle: 'Discard your changes?',
  discardMessage: 'The form stays, with the details it had before.',
};
