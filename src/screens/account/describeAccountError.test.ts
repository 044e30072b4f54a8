import { describeAccountError } from './describeAccountError';
import { ApiError } from '../../api/ApiError';

test.each([
  ['code_incorrect', 'That code isn’t right.'],
  ['code_expired', 'That code has expired.'],
  ['too_many_attempts', 'Too many tries with this code.'],
  ['network_error', 'No connection.'],
  ['invalid_request', 'Enter an address like'],
  ['service_unavailable', 'server is having trouble'],
])('names the cause %s', (code, expected) => {
  expect(describeAccountError(new ApiError({ code, message: code }))).toContain(expected);
});

test('rounds the wait of a rate limit up to minutes', () => {
  const error = new ApiError({ code: 'too_many_requests', message: '', retryAfterSec: 61 });
  expect(describeAccountError(error)).toBe('Too many requests. Try again in 2 min.');
});

test('reports any other error as a failed save', () => {
  expect(describeAccountError(new Error('database or disk is full'))).toContain('free space');
});
