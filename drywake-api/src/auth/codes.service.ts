import { randomInt } from 'node:crypto';
import { Injectable, UnauthorizedException } from '@nestjs/common';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Login } from 'drywake-core';
import { Clock } from '../common/clock.ts';
import { Database, type Queries } from '../database/database.ts';
import { signInCodes } from '../database/schema.ts';
import { MailService } from '../mail/mail.service.ts';
import { CapsService } from './caps.service.ts';
import { KeyedHash } from './keyedHash.ts';

const LASTS_MIN = 10;
const TRIES = 5;

function letterWith(code: string): string {
  return [
    `Your Drywake sign-in code is ${code}`,
    `It works once, for the next ${LASTS_MIN} minutes.`,
    'If you did not ask for it, you can ignore this e-mail.',
  ].join('\n\n');
}

@Injectable()
export class CodesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hash: KeyedHash,
    private readonly caps: CapsService,
    private readonly mail: MailService,
  ) {}

  /** A new code replaces the one before it, but only once it is on its way. */
  async send(email: string, ip: string): Promise<void> {
    await this.caps.spend('codesFromNetwork', ip);
    await this.caps.spend('codesForAddress', email);
    const code = `${randomInt(1_000_000)}`.padStart(6, '0');
    await this.mail
      .send(email, 'Your Drywake sign-in code', letterWith(code))
      .catch(async (error: unknown) => {
        await this.caps.refund('codesForAddress', email);
        throw error;
      });

    const { query } = this.database;
    const now = this.clock.now();
    const fresh = {
      codeHash: this.hash.of(email, code),
      tries: 0,
      expiresAt: new Date(+now + LASTS_MIN * 60_000),
    };
    await query.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
    await query
      .insert(signInCodes)
      .values({ addressHash: this.hash.of(email), ...fresh })
      .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });
  }

  /** The try is counted before it is judged, so that guesses made side by side gain nothing. */
  async redeem({ email, code }: Login): Promise<void> {
    const { query } = this.database;
    const ofAddress = eq(signInCodes.addressHash, this.hash.of(email));
    const tried = await query
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(
        and(ofAddress, lt(signInCodes.tries, TRIES), gt(signInCodes.expiresAt, this.clock.now())),
      );
    const isRight = and(ofAddress, eq(signInCodes.codeHash, this.hash.of(email, code)));
    if (tried.rowCount && (await query.delete(signInCodes).where(isRight)).rowCount) return;
    throw new UnauthorizedException('code: That code is wrong or has expired');
  }

  async erase(queries: Queries, email: string): Promise<void> {
    await queries.delete(signInCodes).where(eq(signInCodes.addressHash, this.hash.of(email)));
    await this.caps.erase(queries, 'codesForAddress', email);
  }
}
