export {formIndex, type Form} from './form';
export {PHRASE_NAMES, phraseForms, type PhraseName} from './phrases';
export {usualReading, type Reading} from './reading';
export * from './sounds';
export {spell} from './spell';
export {formsOf, mergerAfter, spokenWordCount, type Merger} from './words';
