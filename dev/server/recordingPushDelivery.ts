import { streamPushDelivery, type PushDelivery } from '../../server/src/notifications/pushDelivery.js';

/** Delivers as in production, and posts one record per device to `recordUrl` for the control page. */
export function createRecordingPushDelivery(recordUrl: string): PushDelivery {
  return {
    async send(batch, db) {
      await streamPushDelivery.send(batch, db);
      await fetch(recordUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(
          batch.devices.map(({ userId }) => ({ userId, eventKey: batch.message.eventKey })),
        ),
      });
    },
  };
}
