import {toServerError} from './serverError';

test.each([
  [{code: 'functions/internal'}, 'network', true],
  [{code: 'unavailable'}, 'network', true],
  [{code: 'auth/network-request-failed'}, 'network', true],
  [{code: 'functions/unauthenticated'}, 'sign_in_required', true],
  [
    {code: 'functions/aborted', details: {reason: 'contention'}},
    'contention',
    true,
  ],
  [
    {code: 'functions/resource-exhausted', details: {reason: 'group_full'}},
    'group_full',
    false,
  ],
  [{code: 'permission-denied'}, 'permission_denied', false],
  [{code: 'auth/invalid-credential'}, 'invalid_credentials', false],
  [{code: 'auth/too-many-requests'}, 'too_many_attempts', false],
  [new TypeError('not from Firebase'), 'unknown', false],
])('classifies %j as %s with isRetryable %s', (error, reason, isRetryable) => {
  expect(toServerError(error)).toMatchObject({reason, isRetryable});
});

test('does not retry a refusal whose reason only a newer server knows', () => {
  const error = {
    code: 'functions/resource-exhausted',
    details: {reason: 'new_reason'},
  };
  expect(toServerError(error).isRetryable).toBe(false);
});
