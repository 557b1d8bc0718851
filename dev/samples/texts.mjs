const blanks = (...labels) =>
  labels
    .map(label => `${label}: ${'_'.repeat(66 - label.length)}`)
    .join('\n\n');

/** Made-up forms, by file name, with one text for each page. */
export const SAMPLE_FORMS = {
  'dental-claim.pdf': [
    `# Dental Claim Form

Use this form to claim back the cost of dental treatment.

${blanks('Patient name', 'Member number', 'Date of visit', 'Amount claimed')}

I confirm that these details are true and complete.

${blanks('Signature')}`,
    `# What to send us

Attach the original itemised receipt from your dentist for each visit claimed.
You must include a copy of your photo ID with your first claim.
If you have already paid, include proof of payment.

We answer most claims within ten working days.`,
  ],
  'trip-consent.pdf': [
    `# School Trip Consent

Year 5 will visit the science museum by coach. Please return this form by Friday.

${blanks('Name of pupil', 'Class', 'Emergency phone', 'Allergies')}

I agree that my child may take part. A parent or guardian must sign below.

${blanks('Parent/guardian signature', 'Date')}`,
  ],
  'parking-permit.pdf': [
    `# Resident Parking Permit Application

${blanks('Full name', 'Address', 'Vehicle registration')}

Please enclose the following with your application:
- A utility bill or tenancy agreement from the last three months
- A copy of your driving licence
- A cheque for the permit fee

Do not send original documents.

${blanks('Signature', 'Date')}`,
  ],
  'conference-expenses.pdf': [
    `# Conference Expense Reimbursement

${blanks('Employee', 'Event', 'Total spent')}

If any single expense is over 25.00, provide the receipt.
Payment will be made to your usual bank account.`,
  ],
};
