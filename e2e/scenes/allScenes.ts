import { ACCOUNT_SCENES } from './accountScenes';
import { CONTENT_SCENES } from './contentScenes';
import { MATCH_STATE_SCENES } from './matchStateScenes';
import type { Scene } from './scene';
import { STATE_SCENES } from './stateScenes';

export const SCENES: Scene[] = [...CONTENT_SCENES, ...ACCOUNT_SCENES, ...STATE_SCENES, ...MATCH_STATE_SCENES];
