export default {
  appName: 'Field Orders',
  tagline: 'Book orders and take payments on your route, with or without a signal.',
  signIn: 'Sign in',
  trySample: 'Try with sample data',
  problem: {
    inactive: 'Account not active – contact your administrator',
    unreachable: "Can't reach sign-in, try again",
    noBrowser: 'Signing in needs a web browser. Install or turn on Chrome, and try again.',
  },
  server: {
    label: "Your company's server",
    hint: 'Your office has this address, and a QR code of it.',
    missing: 'Enter the address, or scan the QR code.',
    malformed: 'Enter an address such as orders.example.com.',
    insecure: 'The address must begin with https, so that your work travels safely.',
  },
  scan: {
    open: 'Scan the QR code',
    hint: "Point the camera at the code on the office's screen.",
    foreign: "That is not the office's code. Scan the one in the back office.",
    noCamera: 'The camera is not available. Close this and type the address.',
  },
  locked: {
    title: 'Sign in again',
    expired:
      'This phone has not reached the office for {{days}} days. Connect and sign in to go on.',
    signedOut: 'This phone has been signed out. Connect and sign in to go on.',
    kept_one: '{{count}} unsent item is safe on this phone. It is sent when {{name}} signs in.',
    kept_other:
      '{{count}} unsent items are safe on this phone. They are sent when {{name}} signs in.',
  },
  handover: {
    title: "This phone holds someone else's work",
    keep: 'Keep that work',
    takeOver: 'Use this phone anyway',
    question: 'Erase it and sign in as {{name}}?',
    erase: 'Erase and sign in',
  },
  download: {
    title: 'Getting your routes',
    starting: 'Downloading your shops, products and prices',
    progress: 'Records received so far: {{rows}}',
    stopped: 'The download stopped',
    resumes: 'Check your connection. It will go on from where it stopped.',
  },
  otherTab: {
    title: 'Already open in another tab',
    message: 'Work there, or close that tab and this one will take over.',
  },
  unreadable: {
    title: "This phone's data cannot be opened",
    message:
      'Nothing has been erased. Free some storage, restart the phone and try again. If that fails, call your office.',
    newer: 'It was saved by a newer version of the app. Update the app to open it.',
    startOver: 'Start over',
    question: "Erase this phone's data?",
    loses: 'Any order or payment that has not reached the office will be lost for good.',
    erase: 'Erase',
  },
} as const;
