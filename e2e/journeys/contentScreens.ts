import type { Locator, Page } from '@playwright/test';
import { getButton, getMatchRows, getTab, getText } from '../support/phone';

interface ContentScreen {
  name: string;
  /** The screen from which a user opens this one, and the control that they tap there. */
  parentPath: string;
  getLink: (page: Page) => Locator;
  apiPathPattern: RegExp;
  /** Something that only the screen's data can put on it. */
  getContent: (page: Page) => Locator;
}

const STORY_TITLE = 'Sample Wolves promote Kestrel to the starting five';

/** Every screen that shows data from the API to a guest. */
export const CONTENT_SCREENS: ContentScreen[] = [
  {
    name: 'Home',
    parentPath: '/news',
    getLink: page => getTab(page, /Home/),
    apiPathPattern: /^\/home$/,
    getContent: page => getText(page, 'Live now'),
  },
  {
    name: 'Calendar',
    parentPath: '/news',
    getLink: page => getTab(page, /Calendar/),
    apiPathPattern: /^\/matches$/,
    getContent: page => getMatchRows(page).first(),
  },
  {
    name: 'Leagues',
    parentPath: '/news',
    getLink: page => getTab(page, /Leagues/),
    apiPathPattern: /^\/leagues$/,
    getContent: page => getButton(page, /^LEC, /),
  },
  {
    name: 'News',
    parentPath: '/leagues',
    getLink: page => getTab(page, /News/),
    apiPathPattern: /^\/news$/,
    getContent: page => getText(page, STORY_TITLE),
  },
  {
    name: 'Browse',
    parentPath: '/news',
    getLink: page => getButton(page, 'Search'),
    apiPathPattern: /^\/teams$/,
    getContent: page => getText(page, 'Alpine Stags'),
  },
  {
    name: 'Match detail',
    parentPath: '/',
    getLink: page => getMatchRows(page).first(),
    apiPathPattern: /^\/matches\/\d+$/,
    getContent: page => getText(page, 'Rosters'),
  },
  {
    name: 'League detail',
    parentPath: '/leagues',
    getLink: page => getButton(page, /^LEC, /),
    apiPathPattern: /^\/leagues\/lec$/,
    getContent: page => getButton(page, /Sample Wolves, won/),
  },
  {
    name: 'Team profile',
    parentPath: '/leagues/lec',
    getLink: page => getButton(page, /Sample Wolves, won/),
    apiPathPattern: /^\/teams\/101$/,
    getContent: page => getButton(page, 'Kestrel, Mid'),
  },
  {
    name: 'Player profile',
    parentPath: '/teams/101',
    getLink: page => getButton(page, 'Kestrel, Mid'),
    apiPathPattern: /^\/players\/1013$/,
    getContent: page => getText(page, /Denmark/),
  },
  {
    name: 'News detail',
    parentPath: '/news',
    getLink: page => getText(page, STORY_TITLE),
    apiPathPattern: /^\/news\/.+$/,
    getContent: page => getText(page, /^Kestrel, 19, stood in/),
  },
];
