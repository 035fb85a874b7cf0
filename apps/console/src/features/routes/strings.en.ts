const strings = {
  title: 'Routes',
  add: 'Add route',
  empty: 'No routes yet',
  emptyHint:
    'A route is the shops that a salesman visits in a day. Add one, or name routes when you import customers.',
  route: 'Route',
  routeHint: 'On its beat days the route comes first on the phone.',
  users: 'Worked by',
  nobody: 'Nobody assigned',
  beatDays: 'Beat days',
  anyDay: 'Any day',
  shops: 'Shops, in order',
  shopsHint:
    'Drag a shop by its handle. With the keyboard, press Space on the handle, move with the arrows, and press Space again.',
  noShops: 'No shops on this route yet. Add them above.',
  addShop: 'Add a shop',
  searchShops: 'Type a shop’s name, code or phone',
  nowOn: 'now on %{route}',
  move: 'Move %{name}',
  movable: 'movable shop',
  takeOff: 'Take %{name} off the route',
  atPlace: '%{name} is at place %{place}',
};

export default strings;

declare module '../../i18n/catalog' {
  interface Catalog {
    routes: typeof strings;
  }
}
