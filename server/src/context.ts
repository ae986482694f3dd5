import type { FastifyInstance } from 'fastify';
import type { LiveBus } from './adapters/live-bus';
import type { MediaStore } from './adapters/media-store';
import type { PushChannel } from './adapters/push';
import type { SmsSender } from './adapters/sms';
import type { Database } from './db/database';
import type { LivePublisher } from './features/live/publisher';
import type { Clock } from './lib/clock';
import type { Jobs } from './lib/jobs';
import type { Settings } from './settings';

/** Everything that a feature may use from outside itself. */
export interface Context {
  settings: Settings;
  /** PUBLIC_URL, else the listening address. Read it when needed: it is final only once the server listens. */
  publicUrl: string;
  /** Where the web build is, if this server serves one. */
  webDir?: string;
  /** A random key for signatures, made once and shared by all processes through the database. */
  secret: string;
  clock: Clock;
  db: Database;
  bus: LiveBus;
  live: LivePublisher;
  sms: SmsSender;
  push: PushChannel;
  mediaStore: MediaStore;
  jobs: Jobs;
  /** Logs the error's message, code and stack, and none of the data that it may carry. */
  logError: (error: unknown, during: string) => void;
}

/** Adds a feature's routes and jobs. */
export type Feature = (app: FastifyInstance, context: Context) => void | Promise<void>;
