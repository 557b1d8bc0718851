import fs from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

export const locate = (...parts) => path.join(__dirname, '../../..', ...parts);

export const readText = file => fs.readFileSync(locate(file), 'utf8');

/** Throws on broken XML. Every element is a list, and attributes lose their prefix. */
export const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(file), true);
