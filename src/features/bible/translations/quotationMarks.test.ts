import {removeUnpairedQuotationMarks} from './quotationMarks';

describe('removeUnpairedQuotationMarks', () => {
  it.each([
    ['an opening mark', '“Come to me.', 'Come to me.'],
    ['a closing mark', 'I am with you.”', 'I am with you.'],
    ['nested closing marks', 'I will go.’ ”', 'I will go.'],
    ['an outer mark only', '“He said, ‘Go.’', 'He said, ‘Go.’'],
    [
      'both of two marks in reverse order',
      'Go.” He said, “No',
      'Go. He said, No',
    ],
    [
      'an opening mark before a possessive',
      '‘For Jesus’ sake',
      'For Jesus’ sake',
    ],
  ])('removes %s', (_name, text, expectedText) => {
    expect(removeUnpairedQuotationMarks(text)).toBe(expectedText);
  });

  it.each([
    ['a pair', 'He said, “Follow me.”'],
    ['an apostrophe', 'Don’t fear the Lord’s servant.'],
    ['a plural possessive', 'the God of your fathers’ house'],
    ['a possessive inside a pair', '‘In Moses’ day.’'],
    ['a pair that ends in s', 'I said, ‘You are gods’?'],
  ])('keeps %s', (_name, text) => {
    expect(removeUnpairedQuotationMarks(text)).toBe(text);
  });
});
