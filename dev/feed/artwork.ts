import iconSet from '@iconify-json/game-icons/icons.json';
import type { FastifyInstance } from 'fastify';
import sharp from 'sharp';
import { CHAMPIONS } from './games/champions';
import { LEAGUES } from './season/leagues';
import { TEAMS } from './season/teams';
import type { Emblem } from './season/types';

// The icons are by the artists of game-icons.net, under CC BY 3.0: https://game-icons.net/about.html
const ICONS: Record<string, { body: string } | undefined> = iconSet.icons;

function drawIcon(icon: string, color: string): string {
  const body = ICONS[icon]?.body;
  if (!body) throw new RangeError(`Unknown game-icons.net icon "${icon}"`);
  return `<g color="${color}">${body}</g>`;
}

function drawLogo({ icon, color }: Emblem): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 512 512">${drawIcon(icon, color)}</svg>`;
}

function drawPortrait({ color }: Emblem): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 100 100" fill="${color}">
    <rect width="100" height="100" opacity="0.2"/><circle cx="50" cy="41" r="17"/><circle cx="50" cy="100" r="35"/>
  </svg>`;
}

function drawCover({ icon, color }: Emblem): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="540">
    <radialGradient id="glow" cx="0.72" cy="0.2" r="0.75">
      <stop stop-color="${color}" stop-opacity="0.65"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <rect width="960" height="540" fill="#0f172a"/><rect width="960" height="540" fill="url(#glow)"/>
    <path d="M-300 270H1300" stroke="#fff" stroke-opacity="0.04" stroke-width="540" stroke-dasharray="44 70" transform="skewX(-22)"/>
    <g transform="translate(326 116) scale(0.6)">${drawIcon(icon, '#e9eef2')}</g>
  </svg>`;
}

function drawChampion({ icon, color }: Emblem): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="120" height="120" viewBox="0 0 512 512">
    <radialGradient id="glow" cx="0.5" cy="0.25" r="0.9">
      <stop stop-color="${color}"/><stop offset="1" stop-color="#0b1020"/>
    </radialGradient>
    <rect width="512" height="512" fill="url(#glow)"/>
    <g transform="translate(56 64) scale(0.78)">${drawIcon(icon, '#f8fafc')}</g>
  </svg>`;
}

const TEAMS_AND_LEAGUES = [...TEAMS, ...LEAGUES];
const IMAGE_KINDS = [
  { kind: 'logos', emblems: TEAMS_AND_LEAGUES, drawImage: drawLogo },
  { kind: 'portraits', emblems: TEAMS, drawImage: drawPortrait },
  { kind: 'covers', emblems: TEAMS_AND_LEAGUES, drawImage: drawCover },
  { kind: 'champions', emblems: CHAMPIONS, drawImage: drawChampion },
];

/** Serves `/images/<kind>/<code>.png`. */
export async function registerArtworkRoutes(app: FastifyInstance): Promise<void> {
  for (const { kind, emblems, drawImage } of IMAGE_KINDS) {
    app.get<{ Params: { code: string } }>(`/images/${kind}/:code.png`, async (request, reply) => {
      const emblem = emblems.find(candidate => candidate.code === request.params.code);
      if (!emblem) return reply.callNotFound();
      return reply.type('image/png').send(
        await sharp(Buffer.from(drawImage(emblem)))
          .png({ compressionLevel: 1 })
          .toBuffer(),
      );
    });
  }
}
