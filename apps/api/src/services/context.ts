import type { Storage } from '../db/storage';
import type { Rates } from '../rates';
import type { Mailer } from './accounts/mail';
import type { Passwords } from './accounts/passwords';

/** What the services need from the world outside. */
export interface Context {
  storage: Storage;
  mailer: Mailer;
  passwords: Passwords;
  rates: Rates;
  /** Other machines are meant to reach this server. */
  isShared: boolean;
  now(): string;
}
