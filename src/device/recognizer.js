import TextRecognition from '@react-native-ml-kit/text-recognition';
import {toUri} from './fileUri';

// ML Kit may give text without saying where it is. The text still counts.
const NOWHERE = {left: 0, top: 0, width: 0, height: 0};

const toLine = ({text, confidence, angle, frame = NOWHERE, elements}) => ({
  text,
  confidence,
  angle,
  frame,
  words: elements.map(word => ({text: word.text, frame: word.frame ?? frame})),
});

export const recognizer = {
  recognize: async path => {
    const {blocks} = await TextRecognition.recognize(toUri(path));
    return {lines: blocks.flatMap(block => block.lines).map(toLine)};
  },
};
