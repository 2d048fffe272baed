import { hash } from 'node:crypto';

// Constant, so that the policy can allow it by hash. Its parameters arrive in data attributes.
const PLAYER_SCRIPT = `
function postEvent(type) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify({ type: type }));
}
// Twitch requires 400 by 300 CSS pixels, so the viewport's width follows the frame's aspect ratio.
// Setting it causes another resize: the tolerance ends that cycle, and the 5% margin covers the tolerance.
function fitViewport() {
  var page = document.documentElement;
  if (page.clientHeight === 0) return;
  var width = Math.round(1.05 * Math.max(400, (300 * page.clientWidth) / page.clientHeight));
  if (Math.abs(width - page.clientWidth) > 10) document.getElementById('viewport').content = 'width=' + width;
}
fitViewport();
window.addEventListener('resize', fitViewport);
try {
  var settings = document.getElementById('player').dataset;
  var source = settings.channel
    ? { channel: settings.channel }
    : { video: settings.video, time: settings.time, controls: settings.controls === 'true' };
  var player = new Twitch.Player('player', Object.assign(source, {
    parent: settings.parents.split(','),
    width: '100%',
    height: '100%',
    autoplay: true
  }));
  player.addEventListener(Twitch.Player.READY, function () { postEvent('ready'); });
  player.addEventListener(Twitch.Player.ONLINE, function () { postEvent('online'); });
  player.addEventListener(Twitch.Player.OFFLINE, function () { postEvent('offline'); });
  player.addEventListener(Twitch.Player.ENDED, function () { postEvent('offline'); });
  player.addEventListener(Twitch.Player.PLAYING, function () { postEvent('playing'); });
  player.addEventListener(Twitch.Player.PAUSE, function () { postEvent('paused'); });
  // Twitch has neither an option for the end of playback nor an event for its position.
  var endSeconds = Number(settings.end || Infinity);
  function endVideo() {
    player.pause();
    postEvent('offline');
  }
  function seekTo(seconds) {
    if (seconds >= endSeconds) endVideo();
    else player.seek(Math.max(0, seconds));
  }
  if (settings.end) setInterval(function () { if (player.getCurrentTime() >= endSeconds) endVideo(); }, 1000);
  // Android's WebView dispatches the app's commands on the document, without bubbling, so they are captured.
  window.addEventListener('message', function (event) {
    var seekCommand = /^seek:(-?[0-9]+)$/.exec(event.data);
    if (seekCommand) seekTo(player.getCurrentTime() + Number(seekCommand[1]));
    if (event.data === 'play') player.play();
    if (event.data === 'pause') player.pause();
  }, true);
} catch (error) {
  postEvent('error');
}
`;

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

type PlayerSource =
  { channel: string } | { videoId: string; startSeconds: number; endSeconds?: number; hasControls: boolean };

/** Formats an offset as the player's `time` option, such as "1h2m3s". */
function formatVideoTime(seconds: number): string {
  return `${Math.floor(seconds / 3600)}h${Math.floor(seconds / 60) % 60}m${seconds % 60}s`;
}

function renderSourceAttributes(source: PlayerSource): string {
  if ('channel' in source) return `data-channel="${source.channel}"`;
  const time = formatVideoTime(source.startSeconds);
  return `data-video="${source.videoId}" data-time="${time}" data-end="${source.endSeconds ?? ''}" data-controls="${source.hasControls}"`;
}

/** `source` must be validated. Twitch requires the host name of every page above its frame as a parent. */
export function renderPlayerPage(source: PlayerSource, scriptUrl: string, parentUrls: string[]): string {
  const parents = new Set(parentUrls.map(url => new URL(url).hostname));
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta id="viewport" name="viewport" content="width=420">
<title>Twitch player</title>
<style>html, body, #player { height: 100%; margin: 0; overflow: hidden; background: #000; }</style>
</head>
<body>
<div id="player" ${renderSourceAttributes(source)} data-parents="${[...parents].join(',')}"></div>
<script src="${new URL(scriptUrl).href}"></script>
<script>${PLAYER_SCRIPT}</script>
</body>
</html>
`;
}
