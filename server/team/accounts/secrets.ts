import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

// One of OWASP's recommended settings. The stored form names them, so they can be raised later.
const PASSWORD_COST = { N: 2 ** 14, p: 5 };
/** Enough for a secret that is worthless after ten minutes. */
export const CODE_COST = { N: 2 ** 12, p: 1 };

const derive = (secret: string, salt: string, cost: typeof PASSWORD_COST) =>
  new Promise<Buffer>((resolve, reject) =>
    scrypt(secret.normalize('NFKC'), salt, 32, cost, (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );

export async function hashSecret(secret: string, cost = PASSWORD_COST): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(secret, salt, cost);
  return ['scrypt', cost.N, cost.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long with nothing stored, so that timing does not tell who has an account. */
export async function secretMatches(
  secret: string,
  stored: string | null | undefined,
  usualCost = PASSWORD_COST,
): Promise<boolean> {
  if (!stored) return hashSecret(secret, usualCost).then(() => false);
  const [, N, p, salt, key] = stored.split('$');
  const derived = await derive(secret, salt, { N: Number(N), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}
