import { ServiceUnavailableException } from '@nestjs/common';
import pLimit, { type LimitFunction } from 'p-limit';

const AT_ONCE = { all: 8, eachUser: 2 };
const MOST_WAITING = { all: 200, eachUser: 64 };

/** Bounds the memory that uploads take, and keeps one paddler from holding every place. */
export class UploadQueue {
  private readonly everyone = pLimit(AT_ONCE.all);
  private readonly users = new Map<string, { inTurn: LimitFunction; uploads: number }>();

  async run<T>(userId: string, upload: () => Promise<T>): Promise<T> {
    const user = this.users.get(userId) ?? { inTurn: pLimit(AT_ONCE.eachUser), uploads: 0 };
    if (this.everyone.pendingCount >= MOST_WAITING.all || user.uploads >= MOST_WAITING.eachUser) {
      // The app takes any 4xx as final, so this is not a 429.
      throw new ServiceUnavailableException('The server is busy. Try again in a minute');
    }
    this.users.set(userId, user);
    user.uploads++;
    try {
      return await user.inTurn(() => this.everyone(upload));
    } finally {
      if (--user.uploads === 0) this.users.delete(userId);
    }
  }
}
