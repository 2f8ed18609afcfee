import {format} from 'node:util';

// A test that expects a message replaces the method with `jest.spyOn(console, …).mockImplementation()`.
let messages: string[] = [];

beforeEach(() => {
  messages = [];
  for (const method of ['error', 'warn'] as const) {
    console[method] = (...args) => void messages.push(format(...args));
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
