import {predicted} from '../support';
import {REST_OF_PAGE, table} from './table';

table('fees and proofs of payment', [
  ['The fee for all new pupils is payable on registration.', 'payment'],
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
  ['Please remit $25.00 with this form.', 'payment'],
  ['Return with fee to the secretary.', 'payment'],
  ['Checks payable: Riverside PTA', 'payment'],
  ['Payment must be received with your registration.', 'payment'],
  ['Payment is due at the time of application.', 'payment'],
  ['Applications will not be processed until the fee is paid.', 'payment'],
  ['Please transfer the subscription to the account below.', 'payment'],
  ['Fees can be paid by bank transfer or PayNow.', 'payment'],
  ['Pay by e-transfer to the treasurer.', 'payment'],
  ['Send $20 and this form to the address below.', 'payment'],
  ['A $50 deposit is required to hold your place.', 'payment'],
  ['Please find enclosed £15 for my membership.', 'payment'],
  [
    'DD No. ________ Date ________ Amount ________ Drawn on ________',
    'payment',
  ],
  ['Attach a screenshot of the transfer.', 'payment papers'],
  ['Please send the UPI transaction screenshot.', 'payment papers'],
  ['Include a bank statement showing the payment.', 'payment papers'],
  ['Provide evidence that the bill has been paid.', 'payment papers'],
  ['Attach proof that you paid the premium.', 'payment papers'],
  ['Membership dues are $30 per year, payable to the Society.', 'payment'],
  ['The filing fee is $45.', 'payment'],
  ['Application fee: $35', 'payment'],
  ['Payment may be made by cheque or credit card.', 'payment'],
  ['Please return this form and payment to the school office.', 'payment'],
  ['Return completed form with $10 to your teacher.', 'payment'],
  ['Mail application and dues to: PO Box 12', 'payment'],
  ['Please send your completed form and cheque to the Treasurer.', 'payment'],
  ['Dues: $25 individual, $40 family. Make payable to Garden Club.', 'payment'],
  ['Payment: Cheque / Cash / Bank transfer', 'payment'],
  ['I have paid by BACS on ________', 'payment'],
  ['Enclosed is my check for $________', 'payment'],
  ['Full payment is required at registration.', 'payment'],
  ['Registration is not complete until payment is received.', 'payment'],
  ['Permit fees are due when the application is submitted.', 'payment'],
  ['Please use your surname as the payment reference.', 'payment'],
  ['Subscriptions should be paid to the account below.', 'payment'],
  [
    'A processing charge of Rs. 500 is to be paid along with the form.',
    'payment',
  ],
  ['Entry forms must be accompanied by the correct fee.', 'payment'],
  ['Attach a copy of the money transfer receipt.', 'payment papers'],
  ['Attach the receipt for the application fee.', 'payment papers'],
  ['Enclose NEFT acknowledgement.', 'payment papers'],
  ['Send receipts showing the payment.', 'payment papers'],
  ['Attach the deposit slip.', 'payment papers'],
  ['Send the remittance advice.', 'payment papers'],
  ['Check enclosed', 'payment'],
  ['The fee is enclosed.', 'payment'],
  ['Send your remittance.', 'payment'],
  ['Send a postal order.', 'payment'],
  ['Return this form with a deposit.', 'payment'],
  ['Include the licence fee.', 'payment'],
  ['Cheques are made out to the club.', 'payment'],
  ['Checks can be made to the club.', 'payment'],
  ['Use a check or money order.', 'payment'],
  ['Cash or cheque only', 'payment'],
  ['$30 annual membership fee', 'payment'],
  ['Nonrefundable search fee', 'payment'],
  ['All dues must be paid by May.', 'payment'],
  ['Total fees due: ________', 'payment'],
  ['Cheque/money order', 'payment'],
  ['Credit card number and expiry', 'payment'],
  ['I enclose my £1 membership.', 'payment'],
  ['Cash / Cheque / Card', 'payment'],
  ['Visa / Mastercard number and expiry', 'payment'],
  [
    'The annual subscription is £20.\n\nMethod of payment: ☐ Cash ☐ Card',
    'payment',
  ],
]);

test.each([
  'Reimbursement Request',
  'Check Request',
  'Fee Waiver',
  'Waiver of Court Fees',
])('a form headed "%s" takes no cheque', title => {
  const form = heading =>
    `${heading}\n\n${REST_OF_PAGE}Make check payable to: ________`;
  expect(predicted(form(title))).toEqual({});
  expect(predicted(form('Fun Run Entry'))).toEqual({payment_proof: 'likely'});
});

test('so does one on a later page of a claim', () => {
  const pages = heading => [`${heading}\n\n${REST_OF_PAGE}`, 'Send my check.'];
  expect(predicted(pages('Claim Form'))).toEqual({});
  expect(predicted(pages('Entry Form'))).toEqual({payment_proof: 'likely'});
});
