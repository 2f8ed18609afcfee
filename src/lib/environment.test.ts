import {getOperator} from './environment';

beforeEach(() => {
  process.env.EXPO_PUBLIC_OPERATOR_NAME = ' Test operator ';
  process.env.EXPO_PUBLIC_OPERATOR_ADDRESS = 'Test address';
});

test('getOperator returns the trimmed name and address', () => {
  expect(getOperator()).toEqual({
    name: 'Test operator',
    address: 'Test address',
  });
});

test.each(['EXPO_PUBLIC_OPERATOR_NAME', 'EXPO_PUBLIC_OPERATOR_ADDRESS'])(
  'getOperator names %s when it is blank',
  name => {
    process.env[name] = ' ';

    expect(getOperator).toThrow(`${name} must be set`);
  },
);
