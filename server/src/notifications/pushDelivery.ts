import { chunk } from 'es-toolkit';
import { publishMessage } from '../db/pubSub.js';
import type { Queryable } from '../db/pool.js';
import type { PushMessage } from './schemas.js';

export interface PushDevice {
  userId: string;
  channelId: string;
  platform: 'ios' | 'android';
}

export interface PushBatch {
  message: PushMessage;
  userIds: string[];
  /** The device registrations of those users. */
  devices: PushDevice[];
}

/** The extension point for APNs or FCM. */
export interface PushDelivery {
  /**
   * `db` is the transaction that marks the batch as sent, so what is done through it happens exactly once.
   * A rejection, a crash or 10 s without a query repeats the batch; phones drop a repeated `eventKey`.
   */
  send(batch: PushBatch, db: Queryable): Promise<void>;
}

export interface NotificationSignal {
  eventKey: string;
  userIds: string[];
}

/** Keeps a signal under PostgreSQL's payload limit of 8,000 bytes. */
const USER_IDS_PER_SIGNAL = 180;

/** The first-party delivery: every process writes the message to the recipients' open event streams. */
export const streamPushDelivery: PushDelivery = {
  async send({ message, userIds }, db) {
    for (const signalUserIds of chunk(userIds, USER_IDS_PER_SIGNAL)) {
      const signal: NotificationSignal = { eventKey: message.eventKey, userIds: signalUserIds };
      await publishMessage(db, 'notification', JSON.stringify(signal));
    }
  },
};
