import type {RefusalReason} from '@contracts/refusals';

export function expectRefusal(call: Promise<unknown>, reason: RefusalReason) {
  return expect(call).rejects.toMatchObject({reason});
}
