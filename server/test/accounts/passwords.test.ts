import { hash } from '@node-rs/argon2';
import { expect, it, vi } from 'vitest';
import { verifyPassword } from '../../src/accounts/passwords.js';

vi.mock('@node-rs/argon2', () => ({ hash: vi.fn(), verify: vi.fn() }));

it('hashes the password of an unknown address too, so that both take the same time', async () => {
  await verifyPassword(null, 'a password');

  expect(hash).toHaveBeenCalledOnce();
});
