export const accounts = {
  email: 'E-mail',
  password: 'Password',
  name: 'Name',
  phone: 'Phone',
  passwordHint: (least: number) => `At least ${least} characters.`,
  signOut: 'Sign out',
  signIn: {
    message: 'Orders, menus and hours for the Turks and Caicos Islands.',
    action: 'Sign in',
    newHere:
      'New vendor? Enter your e-mail and choose a password to create an account.',
    wrong: 'Wrong e-mail or password.',
    createTitle: 'Create a vendor account?',
    createMessage: (email: string) =>
      `No account for ${email}. Check the spelling before you create one.`,
    create: 'Create account',
    endedTitle: 'Signed out: orders will not ring here',
    endedMessage: 'Sign in again to hear new orders.',
    lockedOut: (tries: number) =>
      `You were signed out after ${tries} failed checks.`,
  },
  onboarding: {
    title: 'Set up your store',
    addTitle: 'Add a store',
    editTitle: 'Edit your application',
    intro: 'An administrator reviews each store before it can take orders.',
    details: 'Your store',
    photos: 'Photos',
    storeName: 'Store name',
    island: 'Island',
    chooseIsland: 'Choose an island.',
    address: 'Address',
    category: 'Category',
    categoryExample: 'Seafood, bakery, grocery…',
    logo: 'Logo',
    documents: 'Documents',
    documentsHint:
      'Such as a business licence. Only you and the administrators can see them.',
    submit: 'Send for review',
    resubmit: 'Resubmit',
    sent: (store: string) => `${store} was sent for review`,
  },
  pending: {
    title: 'Pending Approval',
    waitingTitle: 'Your store is being reviewed',
    waitingMessage:
      'Your orders open here by themselves once an administrator approves it.',
    rejectedTitle: 'Your store was not approved',
    rejectedMessage: 'Fix what is named below, and send it again.',
    reason: 'Reason',
    edit: 'Edit and resubmit',
    goTo: (store: string) => `Go to ${store}`,
  },
  profile: {
    details: 'Your details',
    notifications: 'Notifications',
    orders: 'New orders',
    ordersHint: 'A notification for each new order.',
    ordersAdminHint: 'Administrators’ devices never ring for new orders.',
    chat: 'Chat messages',
    chatHint: 'A notification for each new message.',
    security: 'Account',
    changePassword: 'Change password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    changeWarning: 'Your other devices will be signed out.',
    passwordChanged: 'Password changed',
    signOutTitle: 'Sign out of this device?',
    signOutVendor:
      'Orders will stop ringing here, and messages not yet sent will be lost.',
    signOutAdmin: 'Messages not yet sent will be lost.',
    addAdmin: 'Add an admin',
    adminAdded: (email: string) => `${email} is now an admin`,
  },
  audit: {
    title: 'Audit log',
    empty: 'Nothing recorded yet',
    emptyMessage: 'Every change that an administrator makes is listed here.',
    actions: {} as Record<string, string | undefined>,
  },
  gate: {
    title: 'Confirm it’s you',
    device:
      'Use your face, fingerprint or device passcode to open the admin app.',
    password:
      'No face, fingerprint or passcode check is available here. Enter your password.',
    unlock: 'Unlock',
    failed: (left: number) =>
      left === 1
        ? 'That didn’t work. One more failure signs you out.'
        : `That didn’t work. ${left} more failures sign you out.`,
  },
};
