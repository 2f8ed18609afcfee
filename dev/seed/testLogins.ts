export interface TestLogin {
  /** What the login is useful for, as the developer menu shows it. */
  label: string;
  displayName: string;
  country: string;
  email: string;
  password: string;
}

const PASSWORD = 'horeb-dev';

export const LEADER_LOGIN: TestLogin = {
  label: 'Leader of a 200-member group',
  displayName: 'Pastor Samuel',
  country: 'US',
  email: 'leader@example.com',
  password: PASSWORD,
};

export const MEMBER_LOGIN: TestLogin = {
  label: 'Member of two groups',
  displayName: 'Hannah',
  country: 'GB',
  email: 'member@example.com',
  password: PASSWORD,
};

export const NEWCOMER_LOGIN: TestLogin = {
  label: 'New account with no group',
  displayName: 'Mateo',
  country: 'MX',
  email: 'new@example.com',
  password: PASSWORD,
};

/** These accounts exist only in the emulators that `npm run dev` seeds. */
export const TEST_LOGINS = [LEADER_LOGIN, MEMBER_LOGIN, NEWCOMER_LOGIN];
