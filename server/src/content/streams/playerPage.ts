import { hash } from 'node:crypto';

// Constant, so that the policy can allow it by hash. Its parameters arrive in data attributes.
const PLAYER_SCRIPT = `
function postEvent(type) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify({ type: type }));
}
try {
  var settings = document.getElementById('player').dataset;
  var player = new Twitch.Player('player', {
    channel: settings.channel,
    parent: settings.parents.split(','),
    width: '100%',
    height: '100%',
    autoplay: true
  });
  player.addEventListener(Twitch.Player.READY, function () { postEvent('ready'); });
  player.addEventListener(Twitch.Player.ONLINE, function () { postEvent('online'); });
  player.addEventListener(Twitch.Player.OFFLINE, function () { postEvent('offline'); });
  player.addEventListener(Twitch.Player.ENDED, function () { postEvent('offline'); });
} catch (error) {
  postEvent('error');
}
`;

/** Twitch's minimum size is 400 × 300, and a 16:9 player is 300 high at this width. */
const VIEWPORT_WIDTH = 534;

export function buildPlayerPolicy(scriptUrl: string, embeddingOrigins: string[]): string {
  const playerOrigin = new URL(scriptUrl).origin;
  return [
    `default-src 'none'`,
    `script-src 'sha256-${hash('sha256', PLAYER_SCRIPT, 'base64')}' ${playerOrigin}`,
    `frame-src ${playerOrigin}`,
    `style-src 'unsafe-inline'`,
    `base-uri 'none'`,
    `form-action 'none'`,
    `frame-ancestors ${embeddingOrigins.join(' ') || `'none'`}`,
  ].join('; ');
}

/** `channel` must be validated. Twitch requires the host name of every page above its frame as a parent. */
export function renderPlayerPage(channel: string, scriptUrl: string, parentUrls: string[]): string {
  const parents = new Set(parentUrls.map(url => new URL(url).hostname));
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${VIEWPORT_WIDTH}">
<title>${channel}</title>
<style>html, body, #player { height: 100%; margin: 0; overflow: hidden; background: #000; }</style>
</head>
<body>
<div id="player" data-channel="${channel}" data-parents="${[...parents].join(',')}"></div>
<script src="${new URL(scriptUrl).href}"></script>
<script>${PLAYER_SCRIPT}</script>
</body>
</html>
`;
}
