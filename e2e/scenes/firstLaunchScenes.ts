import { createScene, type Scene } from './scene';

export const FIRST_LAUNCH_SCENES: Scene[] = [
  createScene('first-launch', 'guest', '/welcome'),
  createScene('first-launch-show-results', 'guest', '/welcome', t => [t('onboarding.spoilers.show')]),
  createScene('first-launch-sign-in', 'guest', '/welcome', t => [
    t('onboarding.spoilers.next'),
    'Sample Wolves',
    'Ember Foxes',
    t('onboarding.follow', { count: 2 }),
  ]),
];
