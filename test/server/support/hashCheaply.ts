import { hashSync } from '@node-rs/argon2';

/** Returns an Argon2id hash with minimal cost parameters, which the server verifies at that cost. */
export const hashCheaply = (secret: string) => hashSync(secret, { memoryCost: 8, timeCost: 1 });
