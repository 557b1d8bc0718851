import {TextDecoder} from '@kayahr/text-encoding/no-encodings';
// Without these two, PDF.js garbles field values and reports no error.
import '@kayahr/text-encoding/encodings/utf-16be';
import '@kayahr/text-encoding/encodings/utf-16le';

globalThis.TextDecoder ??= TextDecoder;
