import { createAction } from '@reduxjs/toolkit';

import type { PushMessage } from '@domain/types';

/** The event stream has connected. Events sent before this moment were missed. */
export const streamOpened = createAction('stream/opened');

/** The status, start time or teams of a match changed, or such a change may have been missed. */
export const matchScheduleChanged = createAction('stream/matchScheduleChanged');

export const notificationReceived = createAction<PushMessage>('stream/notificationReceived');
