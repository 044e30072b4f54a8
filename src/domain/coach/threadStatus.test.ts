import { getThreadStatus } from './threadStatus';
import { buildCoachThread } from '../../../test/factories/buildCoachThread';

const [question, reply] = buildCoachThread(2);
const request = { questionId: question!.id, failure: null };
const failedRequest = { ...request, failure: { kind: 'notConfigured' as const } };

test('an empty thread is ready', () => {
  expect(getThreadStatus(undefined, null, true)).toEqual({ kind: 'ready' });
});

test('a requested question is waiting', () => {
  expect(getThreadStatus(question, request, true)).toEqual({ kind: 'waiting' });
});

test('a failed question has its failure as the status', () => {
  expect(getThreadStatus(question, failedRequest, true)).toEqual({ kind: 'notConfigured' });
});

test('a question with no request of its own is unanswered', () => {
  const otherRequest = { ...request, questionId: 'other' };

  expect(getThreadStatus(question, otherRequest, true)).toEqual({ kind: 'unanswered' });
});

test('a reply from another device ends a failure', () => {
  expect(getThreadStatus(reply, failedRequest, true)).toEqual({ kind: 'ready' });
});

test('an answered thread is not ready while offline', () => {
  expect(getThreadStatus(reply, request, false)).toEqual({ kind: 'offline' });
});
