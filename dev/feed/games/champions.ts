import { getCyclicItem } from '../season/random';
import type { Emblem } from '../season/types';

export interface Champion extends Emblem {
  name: string;
  code: string;
  role: string;
}

export interface ChampionVersion {
  id: number;
  champion: Champion;
}

/** The fictional champions of each role, as names and game-icons.net icons. */
// prettier-ignore
const CHAMPION_TABLE = {
  top: { Bulwark: 'visored-helm', Cairn: 'rock-golem', Grom: 'ogre', Dreadhelm: 'overlord-helm', Taurok: 'minotaur', Skarn: 'barbarian', Hoarfrost: 'ice-golem', 'Old Root': 'evil-tree' },
  jun: { Shade: 'ninja-head', Lycan: 'werewolf', Snag: 'goblin-head', Wyrm: 'sea-serpent', Gallop: 'centaur', "Kha'ren": 'gargoyle', Dirk: 'hooded-assassin', Tusker: 'orc-head' },
  mid: { Ember: 'witch-face', Rime: 'wizard-face', Omen: 'grim-reaper', Sanguine: 'vampire-dracula', Gorgon: 'medusa-head', Zephyr: 'djinn', Pyre: 'ifrit', Hex: 'warlock-hood' },
  adc: { Fletch: 'bowman', Corsair: 'pirate-captain', Sylva: 'woman-elf-face', Outlaw: 'bandit', Quill: 'harpy', Servo: 'cyborg-face', Ballista: 'crossbow', Drake: 'spiked-dragon-head' },
  sup: { Seraph: 'winged-emblem', Nerissa: 'mermaid', Pip: 'fairy', 'Doctor Miasma': 'plague-doctor-profile', Motley: 'jester-hat', Solace: 'sun-priest', Abbot: 'monk-face', Wisp: 'spectre' },
};
const COLORS = [
  '#64748b',
  '#b45309',
  '#15803d',
  '#7c3aed',
  '#0e7490',
  '#be123c',
  '#1d4ed8',
  '#a21caf',
  '#a16207',
];

const PATCHES_PER_VERSION = 8;
const IDS_PER_VERSION = 100;

export const CHAMPIONS: Champion[] = Object.entries(CHAMPION_TABLE)
  .flatMap(([role, icons]) => Object.entries(icons).map(([name, icon]) => ({ name, code: icon, icon, role })))
  .map((champion, index) => ({ ...champion, color: getCyclicItem(COLORS, index) }));

/** The provider gives a champion a new id whenever a patch changes it. Each patch changes a few. */
export function getChampionVersion(champion: Champion, patchIndex: number): ChampionVersion {
  const index = CHAMPIONS.indexOf(champion);
  const versionNumber = Math.floor((patchIndex + (index % PATCHES_PER_VERSION)) / PATCHES_PER_VERSION) + 1;
  return { id: versionNumber * IDS_PER_VERSION + index, champion };
}

/** Lists every version of every champion up to `patchIndex`. */
export function listChampionVersions(patchIndex: number): ChampionVersion[] {
  return CHAMPIONS.flatMap(champion => {
    const { id } = getChampionVersion(champion, patchIndex);
    return Array.from({ length: Math.floor(id / IDS_PER_VERSION) }, (_, age) => ({
      id: id - age * IDS_PER_VERSION,
      champion,
    }));
  });
}
