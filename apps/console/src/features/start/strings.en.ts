const strings = {
  title: 'Getting started',
  progress: '%{done} of %{all} steps done',
  done: 'Done',
  welcome: 'A few steps to your first order.',
  next: 'Next: %{step}.',
  continue: 'Continue setting up',
  products: 'Bring in your products',
  productsHint: 'Any spreadsheet with a code, a name and a price will do.',
  importProducts: 'Import products',
  customers: 'Bring in your shops',
  customersHint: 'With their routes and what they owe, if you have that.',
  importCustomers: 'Import customers',
  salesman: 'Add a salesman',
  salesmanHint: 'He signs in on his phone with the email and password that you give him.',
  addSalesman: 'Add salesman',
  route: 'Give him a route',
  routeHint: 'His phone holds only the shops on his routes.',
  openRoutes: 'Open routes',
  phone: 'Connect his phone',
  phoneHint: 'He scans this code, and signs in.',
  code: 'QR code of the app’s address',
  address: 'The app’s address',
  loopback:
    'This address works on this computer only. For phones, run the server with an https address in PUBLIC_URL, and open the office there.',
  order: 'Book the first order',
  orderHint: 'It arrives here as soon as the phone has a connection.',
  openOrders: 'Open orders',
  later: 'Your address, logo, delivery, stock and tax settings can be set at any time:',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    start: typeof strings;
  }
}
