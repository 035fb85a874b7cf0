import { randomUUID } from 'node:crypto';
import { type Device, httpSyncApi, type HttpSyncOptions, openDevice, queries } from '@fob/device';
import { openSqliteFile, sqliteDialect } from '@fob/device/testing';
import { bookingOf, type CartEntry, type Id, quoteCart } from '@fob/domain';
import * as oidc from 'openid-client';
import { discover, signIn } from './sign-in';

/** A real device, signed in through the hosted page, that syncs over HTTP. */
export class HttpPhone {
  device!: Device;
  /** Replace it to cut or disturb the network. */
  network: HttpSyncOptions['fetch'] = (url, request) => fetch(url, request);
  /** Replace it to make the next call refresh. */
  accessToken = '';

  static async signIn(
    serverUrl: string,
    account: { email: string; password: string },
    path = ':memory:',
  ): Promise<HttpPhone> {
    const phone = new HttpPhone();
    let tokens: oidc.TokenEndpointResponse & oidc.TokenEndpointResponseHelpers = await signIn(
      serverUrl,
      account.email,
      account.password,
    );
    phone.accessToken = tokens.access_token;
    async function refresh(): Promise<string> {
      tokens = await oidc.refreshTokenGrant(await discover(serverUrl), tokens.refresh_token!);
      return (phone.accessToken = tokens.access_token);
    }
    phone.device = await openDevice({
      dialect: sqliteDialect(openSqliteFile(path)),
      userId: tokens.claims()!.sub,
      api: httpSyncApi({
        baseUrl: serverUrl,
        fetch: (url, request) => phone.network(url, request),
        tokens: { accessToken: async () => phone.accessToken, refresh },
      }),
    });
    await phone.device.signedIn();
    await phone.sync();
    return phone;
  }

  /** Throws unless the office was reached. */
  async sync(): Promise<void> {
    const { problem } = await this.device.sync.now();
    if (problem) throw new Error(`The sync ended early: ${problem}`);
  }

  /** Books a cart at today's prices, and returns the order's id. Throws if it is refused. */
  async book(customerId: Id, entries: CartEntry[]): Promise<Id> {
    const ids = entries.map(({ productId }) => productId);
    const { book, products } = (await this.device.read(queries.cartPrices(customerId, ids)))!;
    const { quote } = quoteCart(book, entries, (id) => products.get(id)?.product);
    const id = randomUUID();
    const result = await this.device.submit({
      id,
      kind: 'order.book',
      payload: bookingOf(book, quote),
    });
    if (!result.ok) throw new Error(`The order was refused: ${JSON.stringify(result.reason)}`);
    return id;
  }
}
