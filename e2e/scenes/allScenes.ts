import { ACCOUNT_SCENES } from './accountScenes';
import { CONTENT_SCENES } from './contentScenes';
import { FIRST_LAUNCH_SCENES } from './firstLaunchScenes';
import { MATCH_STATE_SCENES } from './matchStateScenes';
import { REPLAY_SCENES } from './replayScenes';
import type { Scene } from './scene';
import { STATE_SCENES } from './stateScenes';
import { STATISTICS_SCENES } from './statisticsScenes';

export const SCENES: Scene[] = [
  ...CONTENT_SCENES,
  ...FIRST_LAUNCH_SCENES,
  ...ACCOUNT_SCENES,
  ...STATE_SCENES,
  ...MATCH_STATE_SCENES,
  ...REPLAY_SCENES,
  ...STATISTICS_SCENES,
];
