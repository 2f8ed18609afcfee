import {randomInt} from 'node:crypto';

import type {Transaction} from 'firebase-admin/firestore';

import {GROUP_CODE_ALPHABET, GROUP_CODE_LENGTH} from '@contracts/groupCode';
import {containsBlockedWord} from '@contracts/wordFilter';

import {groupCodes} from '../lib/firestore';

function generateCode(): string {
  return Array.from({length: GROUP_CODE_LENGTH}, () =>
    GROUP_CODE_ALPHABET.charAt(randomInt(GROUP_CODE_ALPHABET.length)),
  ).join('');
}

/** Reads and then writes, so call it after the transaction's other reads and before its writes. */
export async function reserveCode(
  transaction: Transaction,
  groupId: string,
): Promise<string> {
  for (;;) {
    const code = generateCode();
    // A code is projected in church, so it must not spell a blocked word.
    if (containsBlockedWord(code)) continue;
    const reservation = await transaction.get(groupCodes.doc(code));
    if (!reservation.exists) {
      transaction.create(reservation.ref, {groupId});
      return code;
    }
  }
}
