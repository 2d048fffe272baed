import { createAction, type Dispatch } from '@reduxjs/toolkit';

import type { PushChannel } from '@platform/pushChannel';

export const permissionAnswered = createAction('notifications/permissionAnswered');

let isPrompting = false;

/** Shows the system prompt, unless it has been answered or is already open. */
export function requestPermission(channel: PushChannel): (dispatch: Dispatch) => Promise<void> {
  return async dispatch => {
    if ((await channel.permissionStatus()) !== 'undetermined' || isPrompting) return;
    isPrompting = true;
    await channel.requestPermission().finally(() => (isPrompting = false));
    dispatch(permissionAnswered());
  };
}
