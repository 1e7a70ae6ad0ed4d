import { ApiError, type Problem, type ProblemCode } from '../../src/services/api/errors';

/** The error with which the `Api` rejects when the server answers with this problem. */
export function createProblem(status: number, code: ProblemCode, extra?: Partial<Problem>) {
  return new ApiError({ status, code, title: code, detail: 'refused by FakeApi', ...extra });
}
