import {format} from 'node:util';

/** Firestore logs these for a denied write, and whenever the emulator is slow to answer. */
const FIRESTORE_CONNECTION_PATTERN =
  /@firebase\/firestore:.*(Could not reach Cloud Firestore|stream \w+ error)/;

// A test that expects a message replaces the method with `jest.spyOn(console, …).mockImplementation()`.
let messages: string[] = [];

beforeEach(() => {
  messages = [];
  for (const method of ['error', 'warn'] as const) {
    console[method] = (...args) => {
      const message = format(...args);
      if (!FIRESTORE_CONNECTION_PATTERN.test(message)) messages.push(message);
    };
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
