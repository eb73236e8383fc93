import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '@teamgoals/domain';

// Argon2id is the library's default algorithm.
const cost = { memoryCost: 19 * 1024, timeCost: 2 };

// Keyboards differ in how they compose the same accented letter.
const normalise = (password: string) => password.normalize('NFKC');

export async function hashNewPassword(password: string): Promise<string> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (dictionary['passwords-common'].includes(password.toLowerCase())) {
    throw new Refusal('BAD_INPUT', 'That password is too common. Choose another', 'password');
  }

  return hash(normalise(password), cost);
}

/** Takes as long without an account as with one. */
export async function isRightPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalise(password));

  await hash(password, cost);

  return false;
}
