import { createHmac } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings.ts';

/** Hashes what is too easily guessed to be stored under a plain hash. */
@Injectable()
export class KeyedHash {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  of(...parts: string[]): string {
    return createHmac('sha256', this.settings.AUTH_SECRET)
      .update(parts.join('\n'))
      .digest('base64url');
  }
}
