import { ApiError } from './api-error';
import { isOutcomeUnknown, writeAndVerify } from './write-outcome';

const answered = (status: number) => new ApiError({ status, data: undefined, headers: {} });
const failing = (error: Error) => () => Promise.reject(error);
const timedOut = new ApiError(undefined, { timedOut: true });

test.each([new ApiError(), timedOut, answered(500), answered(503)])(
  'a write that happened succeeds although it failed with status $status',
  async (error) => {
    expect(await writeAndVerify(failing(error), async () => 'stored')).toBe('stored');
  },
);

test('a refusal is passed on, and the server is not asked again', async () => {
  const [refusal, verify] = [answered(422), jest.fn()];
  await expect(writeAndVerify(failing(refusal), verify)).rejects.toBe(refusal);
  expect(verify).not.toHaveBeenCalled();
  expect(isOutcomeUnknown(refusal)).toBe(false);
});

test.each([
  ['the server does not have it', new ApiError(), async () => undefined, false],
  ['the server failed and does not have it', answered(500), async () => undefined, false],
  ['the server cannot be asked', new ApiError(), failing(answered(429)), true],
  ['the server may still be working on it', timedOut, async () => undefined, true],
])('whether the outcome stays unknown when %s', async (_name, error, verify, isUnknown) => {
  const thrown = await writeAndVerify(failing(error), verify).catch((failure) => failure);
  expect(thrown).toBeInstanceOf(ApiError);
  expect(isOutcomeUnknown(thrown)).toBe(isUnknown);
});
