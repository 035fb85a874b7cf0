export default {
  title: 'Scan',
  aim: 'Hold a barcode inside the frame',
  unknown: 'Barcode not in catalog',
  added: 'Added {{name}}',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  which: 'Which product is it?',
  denied: {
    title: 'The camera is not allowed',
    message: 'Search for the product instead, or allow the camera in Settings.',
  },
  failed: {
    title: 'The camera did not start',
    message: 'Another app may be using it. Search for the product instead.',
  },
  search: 'Search by name',
  settings: 'Open Settings',
  browserSettings: 'Tap the icon beside the address bar, open Permissions and allow the camera.',
} as const;
