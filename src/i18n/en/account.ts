export const account = {
  createAccount: 'Create an account',
  post: {
    // No-break spaces keep the day together at the end of a long line.
    day: 'Day\u00a0{{day}}',
    dayOfTotal: 'Day\u00a0{{day}}\u00a0of\u00a0{{total}}',
  },
  invitation: {
    title: 'You don’t have to fast alone',
    message:
      'A free account opens the community. Everything else in Horeb works without one.',
    feed: {
      title: 'Pray for one another',
      message: 'See who is fasting right now around the world.',
    },
    groups: {
      title: 'Fast with your church',
      message: 'Join a group with a short code and follow one plan together.',
    },
    privacy: {
      title: 'Your journal stays yours',
      message: 'It never leaves this phone, and you choose what to share.',
    },
  },
  fields: {
    email: 'Email',
    emailInvalid: 'Enter your whole email address.',
    password: 'Password',
    passwordMissing: 'Enter your password.',
    passwordHint: 'At least {{min}} characters.',
    passwordTooShort: 'Use at least {{min}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    displayName: 'Display name',
    displayNameHint: 'Other people see this, so a first name is enough.',
    displayNameLength: 'Use {{min}} to {{max}} characters.',
    displayNameBlocked:
      'Please choose another name. It can’t contain a link or offensive words.',
  },
  country: {
    label: 'Country',
    none: 'Not shown',
    clear: 'Don’t show a country',
    subtitle: 'Optional. Leave it out if fasting openly could put you at risk.',
    search: 'Search countries',
    noMatch: 'No country matches “{{query}}”. Check the spelling.',
  },
  sharing: {
    title: 'Share my fasts',
    subtitle: 'Appear in the community feed while you fast.',
    previewTitle: 'Example of what other members see',
    previewName: 'Your name',
    offMessage:
      'You won’t appear in the feed. You can still pray for others and join groups.',
  },
  signIn: {
    title: 'Sign in',
    eyebrow: 'Welcome back',
    busy: 'Signing in…',
    forgotPassword: 'Forgot your password?',
    newHere: 'New to Horeb?',
    finishAccount: 'Finish my account',
    done: 'Signed in as {{displayName}}',
  },
  signUp: {
    eyebrow: 'Join the community',
    signInSection: 'Only for signing in',
    profileSection: 'Your public profile',
    agreementSection: 'Before you join',
    minimumAge: 'I am {{age}} or older',
    minimumAgeMissing:
      'You must be {{age}} or older to have an account. The rest of Horeb works without one.',
    guidelines: 'I accept the community guidelines',
    guidelinesMissing: 'Please accept the guidelines to join.',
    readGuidelines: 'Read the guidelines',
    submit: 'Create account',
    busy: 'Creating your account…',
    hasAccount: 'I already have an account',
    networkLimit:
      'Too many accounts were just created on this network, which can happen on church Wi-Fi. Turn off Wi-Fi, use mobile data and try again.',
    done: 'Welcome, {{displayName}}',
  },
  resetPassword: {
    title: 'Reset password',
    intro: 'We’ll email you a link to choose a new password.',
    submit: 'Send reset link',
    busy: 'Sending…',
    sentTitle: 'Check your email',
    sentMessage:
      'If {{email}} has an account, a link is on its way. It may land in your spam folder.',
    finish: 'Go back',
    changeAddress: 'Use another address',
  },
  guidelines: {
    title: 'Guidelines',
    eyebrow: 'Community',
    intro:
      'People from many churches and countries fast here. These guidelines keep it a safe place for all of them.',
    kindness: {
      title: 'Be kind',
      message:
        'No harassment, hate, threats or sexual content, and no attacks on another church or faith.',
    },
    safety: {
      title: 'Keep each other safe',
      message:
        'Never urge anyone to fast longer or harder. No weight-loss talk, medical advice or anything that encourages self-harm.',
    },
    privacy: {
      title: 'Guard what is private',
      message:
        'Every member can read the feed. Leave out full names, addresses, phone numbers and other people’s stories.',
    },
    honesty: {
      title: 'Don’t sell or pretend',
      message:
        'No links, advertising or requests for money, and no posing as someone else.',
    },
    enforcementTitle: 'If something is wrong',
    enforcement:
      'You can report any post, or block its author. A post that three people report is hidden until it has been reviewed. We remove posts that break these guidelines and may suspend the account.',
    contact: 'Contact us',
    contactFailed: 'No email app opened. You can write to {{email}}.',
  },
  settings: {
    section: 'Account',
    guestSubtitle: 'For the community feed and church groups',
    blockedPeople: 'Blocked people',
    blockedCount_one: '{{count, number}} person',
    blockedCount_other: '{{count, number}} people',
    noneBlocked: 'No one',
    guidelines: 'Community guidelines',
    changeName: 'Change your name',
    nameSaved: 'Display name saved',
    nameQueued: 'Your new name will be sent when you’re back online.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your fasts and journal stay on this phone. You leave the feed now, or within a day if you are offline.',
    pending_one:
      '{{count, number}} change has not been sent yet. It will be sent the next time you sign in here.',
    pending_other:
      '{{count, number}} changes have not been sent yet. They will be sent the next time you sign in here.',
    done: 'Signed out',
  },
  blocked: {
    intro:
      'You don’t see their posts on this phone. They are not told that you blocked them.',
    unblock: 'Unblock',
    unblockPerson: 'Unblock {{displayName}}',
    unblocked: '{{displayName}} is unblocked',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage:
      'To stop seeing someone, open the menu on their post in the feed and choose Block.',
  },
  deletion: {
    title: 'Delete account',
    removedTitle: 'Deleted for good',
    removedMessage:
      'Your profile, posts, prayers for others and group memberships. A group you lead passes to its earliest member.',
    keptTitle: 'Stays on this phone',
    keptMessage:
      'Your fasts, journal, bookmarks and reading history. Tap to erase them too.',
    wipe: 'Erase this phone’s data too',
    passwordHint: 'Enter the password of {{email}} to confirm it’s you.',
    wrongPassword: 'That password isn’t right.',
    offline: 'You need a connection to delete your account.',
    submit: 'Delete my account',
    busy: 'Deleting…',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This can’t be undone.',
    confirm: 'Delete for good',
    doneTitle: 'Your account is deleted',
    doneMessage:
      'Your fasts and journal are still on this phone, and you can keep using Horeb as a guest.',
  },
  sessionEnded: {
    revoked: 'You were signed out. Sign in again to use the community.',
    deleted: 'Your account has been deleted.',
  },
  profileRefused: 'Your profile change was not saved. {{cause}}',
  errors: {
    network: 'Horeb can’t be reached. Check your connection and try again.',
    timeout: 'This is taking too long. Check your connection and try again.',
    contention: 'Horeb is busy right now. Please try again.',
    queue_full:
      'Too many changes are waiting to be sent. Connect to the internet, then try again.',
    invalid_credentials: 'That email and password don’t match an account.',
    invalid_email: 'That email address isn’t valid.',
    email_in_use: 'This email address already has an account.',
    weak_password: 'That password is too easy to guess. Try a longer one.',
    too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
    rate_limited: 'You’ve done that too often. Please try again later.',
    permission_denied: 'You no longer have access to this.',
    post_unavailable: 'That post is no longer in the feed.',
    sign_in_required: 'Please sign in again.',
    recent_sign_in_required: 'Please enter your password again.',
    profile_required:
      'Your account isn’t finished yet. It only needs a display name.',
    account_deleted: 'This account has been deleted.',
    account_suspended: 'This account has been suspended.',
    blocked_text: 'Links and offensive words aren’t allowed.',
    invalid_request:
      'Horeb couldn’t accept that. Check that the app is up to date.',
    group_not_found: 'Group not found',
    group_full: 'Group is full',
    too_many_groups: 'You’re in too many groups. Leave one first.',
    not_leader: 'Only the group’s leader can do that.',
    member_not_found: 'That person is no longer in the group.',
    start_date_out_of_range: 'That start date is too far from today.',
    unknown: 'Something went wrong. Please try again.',
  },
} as const;
