import {predicted} from './support';

const SHORT_NAMES = {
  id_copy: 'id',
  proof_of_address: 'address',
  receipt: 'receipt',
  payment_proof: 'payment',
  guardian_signature: 'guardian',
  supporting_attachment: 'papers',
  signed_supporting_page: 'signed',
};

// Enough other wording that the page counts as a full one.
const REST_OF_PAGE = 'Write clearly in black ink.\n\n'.repeat(12);

const kindsIn = text =>
  Object.keys(predicted(REST_OF_PAGE + text))
    .map(kind => SHORT_NAMES[kind])
    .join(' ');

const table = (name, rows) =>
  describe(name, () => {
    test.each(rows)('%s', (text, kinds) => {
      expect(kindsIn(text)).toBe(kinds);
    });
  });

table('identity papers', [
  ['Bring two forms of identification.', 'id papers'],
  ['Proof of age and identity', 'id papers'],
  ['A government-issued ID must be shown at the desk.', 'id papers'],
  ['Please send a photocopy of your driving licence.', 'id papers'],
  ["Copy of driver's license (front and back)", 'id papers'],
  ['Self-attested copy of Aadhaar card', 'id papers'],
  ['PAN card is mandatory.', 'id papers'],
  ['Please produce your NRIC for verification.', 'id papers'],
  ['You will need 100 points of ID.', 'id papers'],
  ['We need to see your passport.', 'id papers'],
  ['Enclose a photo I.D. with the form.', 'id papers'],
  ['Provide your permanent resident card.', 'id papers'],
  ['Send one document that can prove your identity.', 'id papers'],
  ['You will be asked to prove your identity at the counter.', 'id'],

  ['Attach a certified copy of your ID.', 'id papers'],
]);

table('proofs of address', [
  ['Proof of current address', 'address'],
  ['Proof of Ohio residency is required.', 'address papers'],
  ['Bring proof of your name and address.', 'address papers'],
  ['Submit proof of identity and address.', 'id address papers'],
  ['Address proof to be enclosed.', 'address papers'],
  ['Please include a recent council tax bill.', 'address papers'],
  ['Provide a rates notice or a tenancy agreement.', 'address papers'],
  ['Attach a copy of your latest electricity bill.', 'address papers'],
  ['Send a letter showing your current address.', 'address papers'],
]);

table('receipts', [
  ['Original receipts must be attached.', 'receipt papers'],
  ['Staple all receipts to the back.', 'receipt papers'],
  ['Tape receipts here', 'receipt papers'],
  ['Claims must be supported by a tax invoice.', 'receipt papers'],
  ['Include proof of purchase.', 'receipt papers'],
  ['Send the itemised hospital bill.', 'receipt papers'],
  [
    'Submit the Explanation of Benefits from your other plan.',
    'receipt papers',
  ],
  ['Enclose the cash memos.', 'receipt papers'],
  ['No refund is given without a receipt.', 'receipt papers'],
  ['Claims without receipts will not be accepted.', 'receipt papers'],
  ['Do not forget to attach your receipts.', 'receipt papers'],
  ['Have you enclosed your receipts?', 'receipt papers'],
  ['Attach receipts on a separate sheet.', 'receipt papers'],
  ['Include receipts showing your name.', 'receipt papers'],
]);

table('fees and proofs of payment', [
  ['Email your proof of payment to the secretary.', 'payment papers'],
  ['Attach the bank challan.', 'payment papers'],
  ['Cheques should be made payable to the club.', 'payment'],
  ['Make checks out to the treasurer.', 'payment'],
  ['I enclose a cheque for £________', 'payment papers'],
  ['Demand draft drawn in favour of the Registrar', 'payment'],
  ['Total enclosed: $________', 'payment'],
  ['Return this form with your payment.', 'payment'],
  ['Send the form, two photos and the $40 fee.', 'payment papers'],
  ['The fee must accompany each entry.', 'payment'],
  ['There is a non-refundable application fee.', 'payment'],
  ['A deposit is due with registration.', 'payment'],
  ['Pay by cash or card at the desk.', 'payment'],
  ['Please charge my credit card', 'payment'],
  ['Post this form and your subscription to the secretary.', 'payment'],
]);

table('parents and guardians', [
  ["Parent's signature ________", 'guardian'],
  ['Signature of Father / Mother / Guardian', 'guardian'],
  ['Signed (parent/carer): ________', 'guardian'],
  ['Parent or legal guardian signature:', 'guardian'],
  ['Signature of the patient, next of kin or legal guardian', 'guardian'],
  ['If you are a minor, a parent must also sign.', 'guardian'],
  ['This part is to be completed by a parent.', 'guardian'],
  ['Parental consent', 'guardian'],
  ['Declaration by the parent', 'guardian'],
  ['I give permission for my daughter to attend.', 'guardian'],
  ['I agree to my child taking part.', 'guardian'],
  ['My child ________ has my permission to go.', 'guardian'],
  ['I am the legal guardian of the swimmer.', 'guardian'],
]);

table('other signers and signed papers', [
  ['Initial every page.', 'signed'],
  ['All pages must be signed.', 'signed'],
  ["Physician's signature: ________", 'signed'],
  ['Signature and seal of the Head of Institution', 'signed'],
  ['Witness: ________', 'signed'],
  ['Part C is to be completed by your employer.', 'signed'],
  ['Ask your GP to fill in the back page.', 'signed'],
  ['Your guarantor must sign the back.', 'signed'],
  ['Declaration of guarantor', 'signed'],
  ['Sworn and subscribed before me', 'signed'],
  ['Sign in front of a Justice of the Peace.', 'signed'],
  ['This form must be notarised.', 'signed'],
  ['Include a letter from your doctor.', 'papers signed'],
  ['Provide a statutory declaration.', 'papers signed'],
  ['Submit two letters of recommendation.', 'papers signed'],
]);

table('other papers', [
  ['Affix a recent photograph here', 'papers'],
  ['Affix passport here', 'papers'],
  ['Each child must submit a medical form.', 'papers'],
  ['Two passport size photos', 'papers'],
  ['Please send your birth certificate.', 'papers'],
  ['Proof of income is required.', 'papers'],
  ['Provide your last three pay stubs.', 'papers'],
  ['Please present your insurance card at the desk.', 'papers'],
  ['Attach a voided check.', 'papers'],
  ['A sketch of the plot must accompany this application.', 'papers'],
  ['A budget must be submitted with this form.', 'papers'],
  ['Send this form together with the blue slip.', 'papers'],
]);

table('refusals', [
  ['Do not attach receipts.', ''],
  ["Please don't send your passport.", ''],
  ['You do not need to provide proof of address.', ''],
  ['Receipts are not required.', ''],
  ['No supporting documents are needed.', ''],
  ['A parent signature is not required.', ''],
  ['There is no application fee.', ''],
  ['Keep your receipts for your records.', ''],
  ['Do not send anything else (such as invoices or medical records).', ''],
  ['Do not send your passport; attach a receipt.', 'receipt papers'],
  ['Attach the receipt (photocopies are not accepted).', 'receipt papers'],
  ['If you do not attach receipts we cannot pay.', 'receipt papers'],
]);

table('other meanings', [
  ['Date of receipt: ________', ''],
  ['We reply within ten days of receipt.', ''],
  ['I am in receipt of a pension.', ''],
  ['We will send you a receipt.', ''],
  ['Your place is confirmed upon receipt of payment.', ''],
  ['Payment will be made to your bank.', ''],
  ['List your monthly payment.', ''],
  ['A background check is required.', ''],
  ['Please provide your member ID.', ''],
  ['Provide your NRIC or passport number.', ''],
  ['Provide the name shown on your passport.', ''],
  ['Invoice number is required.', ''],
  ['Send us your signed authorization.', ''],
  ['Submit a new certificate each year.', ''],
  ['Pet parent signature', ''],
  ['List all children under 18.', ''],
  ['Read the enclosed documents first.', ''],
  ['Do you have a valid driving licence?', ''],
  ['Utility bills: $________', ''],
  ['Payment details', ''],
  ['I accept that any fee paid is lost.', ''],
]);

table('spare sheets, later stages and small print', [
  ['Attach additional pages if necessary.', ''],
  ['If you need more room, attach a sheet.', ''],
  ['We may ask you to provide proof of identity.', 'id'],
  ['We may ask you to send more documents.', ''],
  ['Receipts must be provided on request.', ''],
  ['I authorize my doctor to send my medical records.', ''],
  ['It is an offence to knowingly submit false documents.', ''],
  ['I indemnify the trustee against any payment.', ''],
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
]);

test('a cheque on a reimbursement form goes to the user', () => {
  const form = heading =>
    `${heading}\n\n${REST_OF_PAGE}Make check payable to: ________`;
  expect(predicted(form('Reimbursement Request'))).toEqual({});
  expect(predicted(form('Fun Run Entry'))).toEqual({payment_proof: 'likely'});
});
