import {render} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {Banner} from './Banner';
import {FieldError} from './FieldError';

jest.mock('./Icon', () => ({Icon: () => null}));

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('a field announces its error when it appears', () => {
  const {rerender} = render(<FieldError />);

  rerender(<FieldError message="Enter a name." />);

  expect(announce.mock.calls).toEqual([['Enter a name.']]);
});

test('an error banner announces its message', () => {
  render(<Banner icon="alert-circle" tone="rose" message="Not sent." />);

  expect(announce.mock.calls).toEqual([['Not sent.']]);
});

test('a banner that is not an error announces nothing', () => {
  render(<Banner icon="leaf" message="Drink water." />);

  expect(announce).not.toHaveBeenCalled();
});
