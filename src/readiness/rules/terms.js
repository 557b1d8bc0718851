/* Choices of words that several tables share. */
export const PROOF = 'proof|evidence';
export const OWNER = 'your|the|their|his|her|my|applicant|child|parent|student';
export const PARENT = 'parent|guardian|carer|caregiver|mother|father|parental';
