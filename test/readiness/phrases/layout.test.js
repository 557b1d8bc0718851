import {table} from './table';

table('lists', [
  [`Checklist\n\nPassport ${'or the like '.repeat(9)}`, 'id papers'],
  ['Documents required\nFire      Theft      Flood\n\nPassport', 'id papers'],
  ['Send the papers as follows.\n• Passport', 'id papers'],
  ['Send those listed below.\n• Passport', 'id papers'],
  ['Send the items below.\n• Passport', 'id papers'],
  ['Check list\n• Passport', 'id papers'],
  ['Attachments\n• Passport', 'id papers'],
  ['Items to bring\n• Passport', 'id papers'],
  ['List of usual documents\n• Passport', 'id papers'],
  ['Document list\n• Passport', 'id papers'],
  ['Admission requirements\n• Passport', 'id papers'],
  ['Please send:\nD Passport', 'id papers'],
]);

table('slips of OCR', [
  ['Yes, | agree to my son taking part.', 'guardian'],
  ['Please send:\n7.1D card', 'id papers'],
  ['Attach your photo lD.', 'id papers'],
  ['Aitach the recelpt.', 'receipt papers'],
  ['Send proof of payrnent.', 'payment papers'],
  ['Please send your birth certicate.', 'papers'],
  ['Signaure of ParentIGuardian', 'guardian'],
]);

table('office parts', [
  ['For issuing office only\nPhoto ID seen', ''],
  ['Please attach the following:\nFor office use\n• Passport', 'id papers'],
  [
    'Office use only\nFee paid: ________\n\nDocuments required\n• Passport',
    'id papers',
  ],
  [
    'FOR OFFICE USE ONLY\nProof of address seen\nManager signature: ________',
    '',
  ],
  [
    'Office use only\nPhoto ID seen\n\nSection 2\nAttach the receipt.',
    'receipt papers',
  ],
  [
    'Do not write below this line\nFee paid: ________\n\nPlease enclose your receipt.',
    'receipt papers',
  ],
  [
    'Office use only\nPhoto ID seen\n\nTo be completed by the applicant\nAttach the receipt.',
    'receipt papers',
  ],
  [
    'For office use only\nPhoto ID seen\n\nPatient/Guardian signature',
    'guardian',
  ],
]);
