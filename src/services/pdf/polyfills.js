// What the PDF libraries expect and React Native lacks. Import this before them.
import {ReadableStream} from 'web-streams-polyfill';
import './textDecoder';

const copyMessage = (value, copies) => {
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if (ArrayBuffer.isView(value) || value instanceof ArrayBuffer) {
    return value.slice(0);
  }
  if (value instanceof Map || value instanceof Set) {
    return new value.constructor(copyMessage([...value], copies));
  }
  if (Array.isArray(value)) {
    return value.map(item => copyMessage(item, copies));
  }
  if (!copies.has(value)) {
    const copy = {};
    copies.set(value, copy);
    Object.keys(value).forEach(key => {
      copy[key] = copyMessage(value[key], copies);
    });
  }
  return copies.get(value);
};

// This covers the messages that the two halves of PDF.js exchange, and no more.
globalThis.structuredClone ??= value => copyMessage(value, new Map());

globalThis.ReadableStream ??= ReadableStream;

URL.parse ??= (address, base) => {
  try {
    return new URL(address, base);
  } catch {
    return null;
  }
};

const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

globalThis.Iterator ??= Object.assign(function () {}, {prototype: iterators});

const addMethod = (prototype, name, value) =>
  prototype[name] ??
  Object.defineProperty(prototype, name, {
    configurable: true,
    writable: true,
    value,
  });

['filter', 'find', 'some'].forEach(name =>
  addMethod(iterators, name, function (test) {
    const result = Array.from(this)[name](test);
    return name === 'filter' ? result.values() : result;
  }),
);

addMethod(iterators, 'toArray', function () {
  return Array.from(this);
});

addMethod(ArrayBuffer.prototype, 'transferToFixedLength', function (length) {
  return this.slice(0, length);
});
