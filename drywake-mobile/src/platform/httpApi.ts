import { type AxiosError, type AxiosRequestConfig, create } from 'axios';
import {
  grantSchema,
  instantField,
  type Page,
  profileSchema,
  raceSchema,
  type Session,
  sessionSummarySchema,
  type Tombstone,
  tombstoneSchema,
  workoutSchema,
} from 'drywake-core';
import { z } from 'zod';
import type { Api } from '../types/api';
import { ApiError } from '../utils/errors';

const TIMEOUT_MS = 15_000;
/** Long enough for a stroke's 350 bytes at 100 kbit/s. */
const MS_PER_STROKE = 30;
const DOWNLOAD_TIMEOUT_MS = 300_000;

const noContent = z.literal('').transform(() => undefined);
const refusal = z.object({ statusCode: z.number(), message: z.string() });
const serverTime = z.object({ now: instantField }).transform(({ now }) => Date.parse(now));
/** The server has checked each stroke. Doing it again would take a phone a second for each hour. */
const wholeSession = z.custom<Session>((value) =>
  Array.isArray((value as Session | null)?.strokes),
);

function orTombstone<T>(item: z.ZodType<T>): z.ZodType<T | Tombstone> {
  return z.union([item, tombstoneSchema]);
}

function pageOf<T>(item: z.ZodType<T>): z.ZodType<Page<T>> {
  return z.object({ items: z.array(orTombstone(item)), cursor: z.string(), more: z.boolean() });
}

type Request = Pick<AxiosRequestConfig, 'data' | 'params' | 'timeout'> & { id?: string };
type Send = <T>(route: string, reply: z.ZodType<T>, request?: Request) => Promise<T>;

export function httpApi(baseURL: string): Api {
  const client = create({ baseURL, timeout: TIMEOUT_MS });

  /** An axios error holds the token and the body, so none gets past here. */
  function sender(token?: string): Send {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    return async (route, reply, { id = '', ...request } = {}) => {
      const [method, path = ''] = route.split(' ');
      const url = path.replace(':id', encodeURIComponent(id));
      try {
        return reply.parse((await client.request({ method, url, headers, ...request })).data);
      } catch (error) {
        const { response } = error as AxiosError;
        throw new ApiError(
          route,
          response?.status ?? null,
          refusal.safeParse(response?.data).data?.message,
        );
      }
    };
  }

  const open = sender();
  return {
    requestCode: (data) => open('POST /auth/code', noContent, { data }),
    login: (data) => open('POST /auth/login', grantSchema, { data }),
    time: () => open('GET /time', serverTime),
    as(token) {
      const send = sender(token);
      return {
        logout: () => send('POST /auth/logout', noContent),
        profile: () => send('GET /profile', profileSchema),
        updateProfile: (data) => send('PATCH /profile', profileSchema, { data }),
        requestDeletion: () => send('POST /profile/deletion', profileSchema),
        pushSession: (data) =>
          send('POST /sessions', orTombstone(sessionSummarySchema), {
            data,
            timeout: TIMEOUT_MS + ('strokes' in data ? data.strokes.length * MS_PER_STROKE : 0),
          }),
        pullSessions: (since) =>
          send('GET /sessions', pageOf(sessionSummarySchema), { params: { since } }),
        session: (id) =>
          send('GET /sessions/:id', wholeSession, { id, timeout: DOWNLOAD_TIMEOUT_MS }),
        pushWorkout: (data) => send('POST /workouts', orTombstone(workoutSchema), { data }),
        pullWorkouts: (since) =>
          send('GET /workouts', pageOf(workoutSchema), { params: { since } }),
        createRace: (data) => send('POST /races', raceSchema, { data }),
        races: () => send('GET /races', z.array(raceSchema)),
        race: (id) => send('GET /races/:id', raceSchema, { id }),
        joinRace: (id) => send('POST /races/:id/join', raceSchema, { id }),
        sendLateResult: (id, data) => send('POST /races/:id/result', raceSchema, { id, data }),
      };
    },
  };
}
