export {assessForm} from './assessForm';
export {openFields} from './fields/openFields';
export {PROOF_KINDS} from './proofs/predict';
export {isChecked, isUnclear, needsReadyConfirm} from './reading';
export {RULES_VERSION, studyPage} from './studyPage';
export {suggestCategory} from './suggestCategory';
export {suggestTitle} from './suggestTitle';
