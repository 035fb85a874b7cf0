import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { calculateJwkThumbprint, exportJWK, generateKeyPair, type JWK } from 'jose';
import type { SignInDb } from './tables';

/** Every OpenID Connect client can check RS256. ES256 keeps short what each request carries. */
export const ID_TOKEN_ALGORITHM = 'RS256';
export const ACCESS_TOKEN_ALGORITHM = 'ES256';

export interface ServerSecrets {
  idTokenKey: JWK;
  accessTokenKey: JWK;
  cookieKey: string;
  sealKey: string;
}

export function randomText(bytes: number): string {
  return randomBytes(bytes).toString('base64url');
}

export function digest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function isSameSecret(given: string, known: string): boolean {
  return timingSafeEqual(Buffer.from(digest(given)), Buffer.from(digest(known)));
}

async function signingKey(alg: string): Promise<JWK> {
  const { privateKey } = await generateKeyPair(alg, { extractable: true });
  const key = await exportJWK(privateKey);
  return { ...key, alg, use: 'sig', kid: (await calculateJwkThumbprint(key)).slice(0, 8) };
}

/** Makes the keys on first start. Of several processes that start together, the first one wins. */
export async function loadSecrets(db: SignInDb): Promise<ServerSecrets> {
  const stored = db.selectFrom('serverSecrets').select('value').where('name', '=', 'keys');
  if (!(await stored.executeTakeFirst())) {
    const made: ServerSecrets = {
      idTokenKey: await signingKey(ID_TOKEN_ALGORITHM),
      accessTokenKey: await signingKey(ACCESS_TOKEN_ALGORITHM),
      cookieKey: randomText(32),
      sealKey: randomText(32),
    };
    await db
      .insertInto('serverSecrets')
      .values({ name: 'keys', value: JSON.stringify(made) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return JSON.parse((await stored.executeTakeFirstOrThrow()).value) as ServerSecrets;
}

/** Hands out values that their holder can read and cannot alter. */
export class Seal<T> {
  constructor(
    private readonly secrets: ServerSecrets,
    private readonly purpose: string,
  ) {}

  close(value: T): string {
    const body = Buffer.from(JSON.stringify(value)).toString('base64url');
    return `${body}.${this.signature(body)}`;
  }

  open(sealed: string): T | undefined {
    const [body = ''] = sealed.split('.', 1);
    if (!isSameSecret(sealed, `${body}.${this.signature(body)}`)) return undefined;
    return JSON.parse(Buffer.from(body, 'base64url').toString()) as T;
  }

  private signature(body: string): string {
    return createHmac('sha256', this.secrets.sealKey)
      .update(`${this.purpose}.${body}`)
      .digest('base64url');
  }
}
