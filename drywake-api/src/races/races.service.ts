import { randomInt } from 'node:crypto';
import {
  BadRequestException,
  ConflictException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { eq, inArray, or, type SQL } from 'drizzle-orm';
import {
  JOIN_CUTOFF_MS,
  joinFault,
  type NewRace,
  type Race,
  RACE_CODE_ALPHABET,
  RACE_CODE_LENGTH,
  raceCodeField,
} from 'drywake-core';
import { CapsService } from '../auth/caps.service.ts';
import { Clock } from '../common/clock.ts';
import { Database } from '../database/database.ts';
import { entries, races } from '../database/schema.ts';
import { belongsTo, hasEntered, type RaceRecord, readRaces } from './raceRecords.ts';

function newCode(): string {
  const letter = (): string => RACE_CODE_ALPHABET[randomInt(RACE_CODE_ALPHABET.length)]!;
  return Array.from({ length: RACE_CODE_LENGTH }, letter).join('');
}

function notFound(): NotFoundException {
  return new NotFoundException('Race not found');
}

@Injectable()
export class RacesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly caps: CapsService,
  ) {}

  async create(creatorId: string, race: NewRace): Promise<Race> {
    const startAt = new Date(race.startAt);
    const leadMs = +startAt - +this.clock.now();
    if (leadMs < 0) throw new BadRequestException('startAt: The start is in the past');
    if (leadMs <= JOIN_CUTOFF_MS) {
      throw new BadRequestException(
        'startAt: The start must be over a minute away, so that paddlers can join',
      );
    }
    const code = newCode();
    const { rowCount } = await this.database.query
      .insert(races)
      .values({ ...race, code, creatorId, startAt })
      .onConflictDoNothing();
    return rowCount ? (await this.find(creatorId, code)).race : this.create(creatorId, race);
  }

  listFor(userId: string): Promise<Race[]> {
    const entered = this.database.query
      .select({ code: entries.code })
      .from(entries)
      .where(eq(entries.userId, userId));
    return this.list(or(eq(races.creatorId, userId), inArray(races.code, entered)));
  }

  listByCode(codes: string[]): Promise<Race[]> {
    return this.list(inArray(races.code, codes));
  }

  /** Once the misses are used up a right guess is refused too, or the cap would hide nothing. */
  async find(userId: string, typedCode: unknown): Promise<RaceRecord> {
    const code = raceCodeField.safeParse(typedCode).data ?? '';
    const [record] = await readRaces(this.database.query, eq(races.code, code), this.clock.now());
    if (record && belongsTo(record, userId)) return record;
    await this.caps.spend('raceMisses', userId);
    if (!record) throw notFound();
    await this.caps.refund('raceMisses', userId);
    return record;
  }

  async join(userId: string, typedCode: string): Promise<Race> {
    const { code } = (await this.find(userId, typedCode)).race;
    await this.database.transaction(async (queries) => {
      // Paddlers who join at once are counted in turn, so the last place is given only once.
      await queries.select().from(races).where(eq(races.code, code)).for('no key update');
      const [record] = await readRaces(queries, eq(races.code, code), this.clock.now());
      if (!record) throw notFound();
      if (hasEntered(record, userId)) return;
      const fault = joinFault(record.race, +this.clock.now());
      if (fault) throw new ConflictException(fault);
      await queries.insert(entries).values({ code, userId });
    });
    return (await this.find(userId, code)).race;
  }

  private async list(which: SQL | undefined): Promise<Race[]> {
    return (await readRaces(this.database.query, which, this.clock.now())).map(({ race }) => race);
  }
}
