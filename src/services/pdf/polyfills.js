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

const ITERATOR_HELPERS = {
  find: (items, test) => items.find(test),
  some: (items, test) => items.some(test),
  every: (items, test) => items.every(test),
  forEach: (items, visit) => items.forEach(visit),
  filter: (items, test) => items.filter(test).values(),
  map: (items, change) => items.map(change).values(),
  toArray: items => items,
};

Object.entries(ITERATOR_HELPERS)
  .filter(([name]) => !iterators[name])
  .forEach(([name, helper]) =>
    Object.defineProperty(iterators, name, {
      configurable: true,
      writable: true,
      value(callback) {
        return helper(Array.from(this), callback);
      },
    }),
  );
