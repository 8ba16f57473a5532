export const account = {
  auth: {
    welcome: 'Welcome',
    tagline: 'Dues, collections and cash, with or without a signal.',
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least 8 characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    signIn: 'Sign in',
    forgot: 'Forgot password?',
    createAccount: 'Create account',
    createLead:
      'One account holds one business’s book. Every phone that signs in to it sees the same figures.',
    resetTitle: 'Reset password',
    resetLead:
      'We will e-mail you a link. After a new password is set, every phone on the account must sign in again to sync.',
    sendLink: 'Send link',
    linkSent: 'If {{email}} has an account, a link is on its way. Look in the spam folder too.',
    againTitle: 'Sign in again',
    againLead: 'Your entries are safe on this phone, and will sync once you sign in.',
    resumeSync: 'Sign in and sync',
  },
  start: {
    opening: 'Opening your book',
    joiningTitle: 'Getting your book',
    joiningLead: 'This phone needs a connection once, to fetch what the account holds.',
    joiningOffline:
      'The book cannot be fetched right now. If you start without it, it joins your new entries at the next sync.',
    startAnyway: 'Start with a new market',
    marketTitle: 'Your first market',
    marketLead: 'A market is an area that you deliver to. You can add more later.',
    currencyHint: 'You can change this in Settings.',
    openBook: 'Open my book',
    worksOffline: 'From here on, Rokor works with no connection.',
  },
  trouble: {
    keyStore: {
      title: 'The book is locked',
      lead: 'The phone did not hand over the book’s key. Nothing is lost. Unlock or restart the phone, then retry.',
    },
    disk: {
      title: 'Storage trouble',
      lead: 'The phone’s storage did not answer. Nothing was removed. Free some space, then retry.',
    },
    newerFormat: {
      title: 'Update Rokor',
      lead: 'A newer version of Rokor saved this book. Update the app to open it.',
    },
    crash: {
      title: 'Something broke',
      lead: 'Every entry that you saved is safe on this phone.',
    },
    settingsMissing: {
      title: 'Not set up yet',
      lead: 'This build lacks its Firebase settings. Set these variables and build it again.',
    },
  },
  sync: {
    pendingCount_one: '{{count, digits}} pending',
    pendingCount_other: '{{count, digits}} pending',
    failedCount_one: '{{count, digits}} failed',
    failedCount_other: '{{count, digits}} failed',
    offline: 'Offline',
    paused: 'Paused',
    syncing: 'Syncing',
    synced: 'Synced',
    now: 'Sync now',
    never: 'Not synced yet',
    last: 'Last sync {{when}}',
    onlyHere: 'Until they sync, these records exist only on this phone.',
    refused:
      'The server refused this record ({{code}}). It stays on this phone, and Sync now tries it again.',
    invalid:
      'A record in the cloud cannot be read, and is not counted: {{kind}} {{id}}. Update Rokor, then press Sync now.',
    pending: 'Sync pending',
    failed: 'Sync failed',
  },
  syncResult: {
    synced: 'Sync finished',
    unreachable: 'The server could not be reached. Your entries are safe on this phone.',
    signedOut: 'Sign in again to sync.',
    diskFailed: 'Sync stopped, as the phone’s storage is full or failing.',
  },
  banner: {
    offline: 'Offline. Entries are saved on this phone.',
    offlineMidPull: 'Offline, partway through a sync. Figures may be incomplete.',
    syncing: 'Back online. Syncing…',
    synced: 'Everything is synced.',
    firstPull_one:
      'Getting your book: {{count, digits}} record so far. Figures are not complete yet.',
    firstPull_other:
      'Getting your book: {{count, digits}} records so far. Figures are not complete yet.',
    signedOut: 'Sync is paused until you sign in again. You can go on making entries.',
    diskFailed: 'Sync cannot write to this phone. Free some space.',
    keyLost:
      'This phone lost the key to its copy of the book. That copy is set aside and the book is fetched again. Enter anew what had not synced.',
    valuesUnreadable:
      'Part of the book on this phone could not be read. It is set aside and fetched again. Check any entries that had not synced.',
    valuesRecovered:
      'Entries that could not be read before are back. If you entered any of them again, delete the double.',
  },
  review: {
    title: 'Needs review',
    lead: 'These changes did not quite fit together. Nothing was lost, and every figure already counts them as shown.',
    splitMoved: {
      cash: 'This was saved as {{before}} on the due, but the due also changed on another phone. Now {{applied}} pays the due and {{toFund}} goes to {{sr}}’s SR Fund. If it was entered twice, open it and delete it.',
      fund: 'This credit was saved as {{before}}, but {{sr}}’s SR Fund or the due also changed on another phone. It now counts as {{applied}}.',
    },
    followedDue:
      'Its due was given another shop or SR on another phone. The collection follows the due.',
    deletedButUsed: 'One phone deleted this while another used it, so it stays in the book.',
    archivedButOpen: 'This market was archived but has open dues, so it stays active.',
    datedAhead:
      'This is dated after today. Check the date on each phone, then open it to mend its date.',
    accept: 'Accept',
    accepted: 'Accepted',
    open: 'Open',
    none: 'Nothing to review',
    noneHint: 'If two phones make changes that clash, they are listed here.',
  },
  settings: {
    title: 'Settings',
    currency: 'Currency',
    currencyHint: 'For every phone on this account. Amounts are not converted.',
    currencyChanged: 'Currency changed',
    language: 'Language',
    phoneLanguage: 'As the phone',
    account: 'Account',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out?',
    signOutBody: 'You will need a connection to sign in again.',
    signOutPending_one:
      '{{count, digits}} record has not synced. It stays on this phone, encrypted, until this account signs in here again.',
    signOutPending_other:
      '{{count, digits}} records have not synced. They stay on this phone, encrypted, until this account signs in here again.',
    version: 'Rokor {{version}}',
  },
  deletion: {
    title: 'Delete account',
    warning:
      'This deletes the account {{email}} and its whole book, from the cloud and from this phone.',
    submit: 'Delete account and book',
    question: 'Delete everything?',
    final: 'This cannot be undone.',
    done: 'The account is deleted',
    removeCopy: 'Remove only this phone’s copy',
    removeCopyWarning:
      'Use this if the account is already deleted. Whatever has not synced from this phone is lost for good.',
    advice:
      'Export the reports that you need first. Other phones stop syncing, and keep their copy until it is removed on this screen.',
  },
  currency: {
    BDT: 'Bangladeshi taka',
    INR: 'Indian rupee',
    PKR: 'Pakistani rupee',
    NPR: 'Nepalese rupee',
    LKR: 'Sri Lankan rupee',
    USD: 'US dollar',
    EUR: 'Euro',
    GBP: 'Pound sterling',
    NGN: 'Nigerian naira',
    KES: 'Kenyan shilling',
    PHP: 'Philippine peso',
  },
};
