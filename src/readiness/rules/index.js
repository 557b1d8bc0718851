const named = (kind, phrases) => ({role: 'named', kind, phrases});

export const RULES = [
  named('id_copy', ['photo id', 'identity document']),
  named('proof_of_address', ['proof of residence|address', 'utility bill']),
  named('receipt', ['receipt|invoice']),
  named('payment_proof', ['payment', 'fee paid']),
  named('guardian_signature', ['parent|guardian signature', 'under 18']),
  named('supporting_attachment', ['attach|enclose', 'supporting document']),
  named('signed_supporting_page', ['sign each page', 'signed declaration']),
  {role: 'order', phrases: ['must|required|attach|enclose|submit|provide']},
  {role: 'sign', phrases: ['sign|signed|signature|undersigned']},
];
