import counted from './counted';

export default {
  kinds: {
    id_copy: 'ID copy',
    proof_of_address: 'Proof of address',
    receipt: 'Receipt',
    payment_proof: 'Payment proof',
    guardian_signature: 'Parent or guardian signature',
    supporting_attachment: 'Supporting attachment',
    signed_supporting_page: 'Signed supporting page',
  },
  standings: {
    likely: 'Likely',
    possible: 'Possible',
    attached: 'Attached',
    dismissed: 'Not needed',
    provided_elsewhere: 'Provided',
  },
  resolved: {
    dismissed: 'You marked this as not needed.',
    provided_elsewhere: 'You marked this as provided outside the app.',
  },
  title: 'May still be needed',
  noneFound:
    'We found no requests for proofs in the pages we could read. The check knows English wording only.',
  waiting: 'Anything the form asks for appears here once it is read.',
  whereAsked: 'Here is where the form asks for it.',
  byCategory: category => `${category} forms often need one.`,
  sources: {title: 'From your title', notes: 'From your notes'},
  showOnPage: 'Show on page',
  showMore: count => `Show ${count} more`,
  fileCount: count => counted(count, 'file'),
  askedIn: places => `asked for in ${places} places`,
  attach: 'Attach proof',
  attachMore: 'Attach another file',
  resolve: {
    provided_elsewhere: 'Mark provided outside app',
    dismissed: 'Not needed',
  },
  alreadyAttached: 'Already attached to this form',
  unlink: name => `Don’t use ${name} for this`,
  attachments: 'Attachments',
  addAttachment: 'Add attachment',
  noAttachments: 'Proofs that you attach are kept here with the form.',
  attachmentActions: name => `Actions for ${name}`,
  view: 'View',
  removal: {
    title: 'Remove this attachment?',
    message: 'Readyleaf’s copy is deleted. This can’t be undone.',
    confirm: 'Remove attachment',
  },
  unnamed: 'Attachment',
};
