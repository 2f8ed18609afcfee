import {createAccount} from '@test/emulator/accounts';

import {runMain} from '../../scripts/process';
import {seedFeed} from './seedFeed';
import {seedLargeGroup, seedSmallGroup} from './seedGroups';
import {
  LEADER_LOGIN,
  MEMBER_LOGIN,
  NEWCOMER_LOGIN,
  TEST_LOGINS,
} from './testLogins';

// Fills freshly started emulators.
runMain(async () => {
  const [leader, member] = await Promise.all([
    createAccount(LEADER_LOGIN),
    createAccount(MEMBER_LOGIN),
    createAccount(NEWCOMER_LOGIN),
  ]);
  const groups = [
    await seedLargeGroup(leader, member),
    await seedSmallGroup(member),
  ];
  // Last, because calls would wait behind the triggers of these writes.
  await seedFeed(Date.now());

  for (const {label, email, password} of TEST_LOGINS) {
    console.log(`${label}: ${email} / ${password}`);
  }
  for (const {name, code} of groups) console.log(`Code of ${name}: ${code}`);
  return 0;
});
