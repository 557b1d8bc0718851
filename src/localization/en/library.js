export default {
  title: 'Your forms',
  addForm: 'Add form',
  search: 'Search titles and text',
  empty: 'No forms yet. Add one to get started.',
  emptyHint:
    'Readyleaf reads it on this device and shows what may still be missing.',
  paneHint: 'A form’s readiness and next step appear here.',
  chooseForm: 'Choose a form to see what it may still need.',
  sections: {forms: 'Forms', search: 'Search', settings: 'Settings'},
  groups: {
    toComplete: {
      name: 'To Complete',
      empty: 'Nothing to complete. New forms start here.',
    },
    needsSignature: {
      name: 'Needs Signature',
      empty: 'No form is waiting for a signature.',
    },
    missingProofs: {
      name: 'Missing Proofs',
      empty: 'No form has a proof left open.',
    },
    readyToSubmit: {
      name: 'Ready to Submit',
      empty: 'Forms that you mark as ready appear here.',
    },
    waitingAttachments: {
      name: 'Waiting Attachments',
      empty: 'Waiting for a document? Give its form this status.',
    },
    submitted: {
      name: 'Submitted',
      empty: 'Forms that you mark as submitted appear here.',
    },
    archived: {
      name: 'Archived',
      empty: 'Archive a finished form to keep it here, unchanged.',
    },
  },
};
