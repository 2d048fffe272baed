/**
 * A fictional team: name, code, country, game-icons.net icon, colour, and its handles in the order top,
 * jungle, mid, bot, support, coach. A handle may end in `/XX`, a nationality other than the team's.
 */
export type TeamRow = [string, string, string, string, string, string];

/** Each league lists its strongest team first. Ids derive from the positions, so append new rows. */
// prettier-ignore
export const TEAM_TABLE = {
  LEC: [
    ['Sample Wolves', 'WLF', 'DE', 'wolf-head', '#38bdf8', 'Fenrir/SE Tundra/FI Kestrel/DK Howl/PL Lupa/IT Altvater'],
    ['Ember Foxes', 'FOX', 'GB', 'fox-head', '#fb923c', 'Brask/NO Vulpe/RO Cinder Ashfall/IE Wick Reynard/FR'],
    ['Lisbon Ravens', 'RVN', 'PT', 'raven', '#a78bfa', 'Corvo Maré Saudade Tejo Nevermore/BE Fado'],
    ['Toro Madrid', 'BUL', 'ES', 'bull', '#f43f5e', 'Muro Sendero Núñez Rejón Capote Ráfaga'],
    ['Baltic Kraken', 'KRK', 'LT', 'giant-squid', '#22d3ee', 'Gintaras Undertow/LV Inkwell/EE Žaibas Buoy/PL Admiral'],
    ['Night Owls', 'OWL', 'NL', 'owl', '#facc15', 'Dusk Uil Minerva/GR Talon/BE Hush Lantern'],
    ['Alpine Stags', 'STG', 'CH', 'stag-head', '#4ade80', 'Eiger Föhn/AT Serac/FR Piton Edelweiss Sherpa/SI'],
    ['Fjord Vikings', 'VKG', 'NO', 'viking-helmet', '#94a3b8', 'Bjørn Skald/IS Runa/SE Drakkar/DK Møller Jarl'],
    ['Berlin Bears', 'BER', 'DE', 'bear-head', '#d6a06a', 'Mauer Spree Kiez Döner/TR Ampel Urs/CH'],
    ['Attica Spartans', 'SPT', 'GR', 'spartan-helmet', '#f472b6', 'Aspis Hoplon Lakon/CY Dory Agoge/BG Ephor'],
    ['Lyon Royale', 'LYR', 'FR', 'fleur-de-lys', '#60a5fa', 'Bastion Traboule Éclair Mistral Guignol Lumière'],
    ['Kraków Griffins', 'GRF', 'PL', 'griffin-symbol', '#a3e635', 'Wawel Smok Łuna Hejnał Vltava/CZ Hetman'],
  ],
  LCK: [
    ['Seoul Tigers', 'TGR', 'KR', 'tiger-head', '#f59e0b', 'Baekho Prowl Hanul Stripe Bom Sansin'],
    ['Busan Eagles', 'EGL', 'KR', 'eagle-head', '#60a5fa', 'Gale Haeundae Soar Pinion Nuri Perch'],
    ['Incheon Hydra', 'HYD', 'KR', 'hydra', '#34d399', 'Ninth Marsh Venom Regrow Mirinae Lerna'],
    ['Daegu Lions', 'LIO', 'KR', 'lion', '#e879f9', 'Mane Savanna Haetae Roar Dalbit Pride'],
    ['Jeju Sharks', 'SHK', 'KR', 'shark-jaws', '#2dd4bf', 'Basalt Halla Riptide Fin Haenyeo Dol'],
    ['Gwangju Herons', 'HRN', 'KR', 'heron', '#e2e8f0', 'Reed Wade Durumi Spear Iseul Stilt'],
    ['Suwon Fortress Esports', 'SFE', 'KR', 'mounted-knight', '#f87171', 'Rampart Sortie Hwaseong Volley Moat Warden'],
    ['Ulsan Whales', 'WHL', 'KR', 'sperm-whale', '#818cf8', 'Fathom Sonar Gorae Breach Pado Keel'],
    ['Daejeon Comets', 'CMT', 'KR', 'comet-spark', '#fde047', 'Crater Orbit Byeol Perigee Halo Kepler'],
    ['Pohang Anvils', 'ANV', 'KR', 'anvil-impact', '#334155', 'Ingot Bellows Temper Rivet 단비 Smith'],
  ],
  LPL: [
    ['Jade Dragons', 'DRG', 'CN', 'dragon-head', '#10b981', 'Longwei Yunhai Feicui Pearl/KR Ruyi Shifu'],
    ['Crimson Cobras', 'CBR', 'CN', 'cobra', '#ef4444', 'Hood Coil Zhusha Fang Charmer Laoshe'],
    ['Chengdu Pandas', 'PND', 'CN', 'panda', '#f1f5f9', 'Bamboo Mala Gungun Huajiao Tangyuan Chaguan'],
    ['Shanghai Storm', 'STM', 'CN', 'lightning-trio', '#38bdf8', 'Bund Squall Leiting Static/KR Xiaoyu Isobar'],
    ['Golden Monkeys', 'MKY', 'CN', 'monkey', '#fbbf24', 'Cudgel Jindou Dasheng Peach Vine Sanzang'],
    ['Hangzhou Lotus', 'LTS', 'CN', 'lotus', '#f9a8d4', 'Xihu Ripple Lianhua Petal Longjing Causeway'],
    ['Harbin Mammoths', 'MMT', 'CN', 'mammoth', '#93c5fd', 'Tusk Permafrost Bingdeng Icicle Dongbei Elder'],
    ['Wuhan Rhinos', 'RHI', 'CN', 'rhinoceros-horn', '#a8a29e', 'Plated Charge Jiangcheng Horn Oxpecker Hankou'],
    ['Shenzhen Mantis', 'MTS', 'CN', 'praying-mantis', '#84cc16', 'Scythe Ambush Tanglang Circuit Solder Nanshan'],
    ['Gobi Scorpions', 'SCP', 'CN', 'scorpion', '#f97316', 'Dune Mirage Shamo Stinger Oasis/MN Caravan'],
    ['Nanjing Lanterns', 'LNT', 'CN', 'asian-lantern', '#fb7185', 'Qinhuai Flicker Denghuo Riddle Tassel Jinling'],
    ["Xi'an Sabres", 'SBR', 'CN', 'crossed-swords', '#c084fc', 'Terracotta Silkroad Changan Parry Sheath Qin'],
    ['Qingdao Tridents', 'TRI', 'CN', 'trident', '#06b6d4', 'Pier Laoshan Haichao Prong Regatta Helm'],
    ['Suzhou Swallows', 'SWL', 'CN', 'sparrow', '#a5b4fc', 'Eaves Canal Yanzi Dart Pingtan Gardener'],
  ],
  LCS: [
    ['Dakota Bison', 'BSN', 'US', 'bison', '#d97706', 'Prairie Stampede Badlands Dustoff Sage Rancher'],
    ['Austin Rattlers', 'RTL', 'US', 'rattlesnake', '#a3e635', 'Brisket Sidewinder Lonestar Jalapeño/MX Bluebonnet Marshal'],
    ['Toronto Beavers', 'BVR', 'CA', 'beaver', '#f87171', 'Timber Portage Maple Slapshot Québec Lodge'],
    ['Pacific Rockets', 'RKT', 'US', 'rocket', '#38bdf8', 'Booster Vector Apogee/KR Payload Tether Houston'],
    ['Miami Flamingos', 'FLA', 'US', 'flamingo', '#f472b6', 'Deco Everglade Neón/CU Biscayne Cabana Lifeguard'],
    ['Denver Rams', 'RAM', 'US', 'ram-profile', '#fcd34d', 'Boulder Switchback Altitude Avalanche Aspen Summit'],
    ['Brooklyn Bats', 'BAT', 'US', 'bat', '#a78bfa', 'Stoop Subway Echo Bodega/DO Belfry Transit'],
    ['Bayou Gators', 'GTR', 'US', 'croc-jaws', '#34d399', 'Levee Gumbo Zydeco Snap Beignet Cypress'],
  ],
  LCP: [
    ['Taipei Tempest', 'TMP', 'TW', 'tornado', '#22d3ee', 'Yushan Monsoon Boba Gust Tamsui Forecast'],
    ['Saigon Elephants', 'ELP', 'VN', 'elephant-head', '#fb923c', 'Đông Mekong Phượng Ivory Sơn Mahout'],
    ['Osaka Ronin', 'RON', 'JP', 'samurai-helmet', '#f43f5e', 'Kabuto Shinobi Ryū Yumi Tako Sensei'],
    ['Sydney Roos', 'ROO', 'AU', 'kangaroo', '#facc15', 'Boomer Outback Southpaw Bondi Joey/NZ Skipper'],
    ['Manila Mantas', 'MNT', 'PH', 'manta-ray', '#60a5fa', 'Bakal Agos Tala Kidlat Bayani Kuya'],
    ['Hanoi Turtles', 'TRT', 'VN', 'sea-turtle', '#4ade80', 'Shell Rùa Kiếm Long Biên Thầy'],
    ['Bangkok Geckos', 'GKO', 'TH', 'gecko', '#bef264', 'Tukkae Soi Chili Tuktuk Mali Khru'],
    ['Kowloon Wasps', 'WSP', 'HK', 'wasp-sting', '#fde047', 'Hive Nathan Dimsum Barb Ferry Peak'],
  ],
  /** From a region that the app does not cover; it appears only at international events. */
  GUEST: [
    ['São Paulo Toucans', 'TCN', 'BR', 'toucan', '#fbbf24', 'Paredão Garoa Sabiá Flecha Açaí Mestre'],
  ],
} satisfies Record<string, TeamRow[]>;
