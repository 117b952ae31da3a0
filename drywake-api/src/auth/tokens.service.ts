import { hash, randomBytes } from 'node:crypto';
import { Injectable, UnauthorizedException } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { type Grant, NEW_PROFILE } from 'drywake-core';
import { Clock } from '../common/clock.ts';
import { Database } from '../database/database.ts';
import { tokens, users } from '../database/schema.ts';
import { toProfile } from '../profile/toProfile.ts';

export interface Caller {
  userId: string;
  tokenHash: string;
}

export function signedOut(): UnauthorizedException {
  return new UnauthorizedException('Sign in again');
}

function hashOf(token: string): string {
  return hash('sha256', token, 'base64url');
}

@Injectable()
export class TokensService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** An address's first sign-in creates its account. */
  issue(email: string): Promise<Grant> {
    const token = randomBytes(32).toString('base64url');
    return this.database.transaction(async (queries) => {
      const [user] = await queries
        .insert(users)
        .values({ email, ...NEW_PROFILE })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning();
      await queries
        .insert(tokens)
        .values({ hash: hashOf(token), userId: user!.id, createdAt: this.clock.now() });
      return { token, profile: toProfile(user!) };
    });
  }

  async identify(token: unknown): Promise<Caller> {
    const [caller] = typeof token === 'string' ? await this.holdersOf([hashOf(token)]) : [];
    if (!caller) throw signedOut();
    return caller;
  }

  /** Those of the tokens that are still good. */
  holdersOf(tokenHashes: string[]): Promise<Caller[]> {
    return this.database.query
      .select({ userId: tokens.userId, tokenHash: tokens.hash })
      .from(tokens)
      .where(inArray(tokens.hash, tokenHashes));
  }

  async revoke({ tokenHash }: Caller): Promise<void> {
    await this.database.query.delete(tokens).where(eq(tokens.hash, tokenHash));
  }
}
