const SMALL_WORDS =
  /^(?:a|an|and|as|at|by|for|from|if|in|of|on|or|the|to|with)$/;
const INITIALS =
  /^(?:[^aeiouy]+|id|us|usa|uk|dob|zip|fsa|hsa|hra|kyc|nric|pan|ifsc|iban|atm|pta|ein|vin|hipaa|irs|ira|po)$/;

/** Text in capitals, set as a title. Anything else is left as it was written. */
export const tidyCase = text =>
  /[a-z]{2}/.test(text)
    ? text
    : text.replace(
        /[A-Z\u00c0-\u00de][A-Z\u00c0-\u00de'’]*(?!\w|-\d|\.\w)/g,
        (word, offset) => {
          const lower = word.toLowerCase();
          const isPartLetter =
            /(?:PART|FORM|SECTION) $/.test(text.slice(0, offset)) &&
            word === 'A';
          if (offset > 0 && !isPartLetter && SMALL_WORDS.test(lower)) {
            return lower;
          }
          return INITIALS.test(lower) ? word : word[0] + lower.slice(1);
        },
      );
