// Stands in for https://player.twitch.tv/js/embed/v1.js. The feed server fills in the mode.
(() => {
  const mode = '%TWITCH_MODE%';

  // The preview shows the page in an iframe, which lacks the bridge that the phone's WebView injects.
  window.ReactNativeWebView ??= { postMessage: data => window.parent.postMessage(data, '*') };

  if (mode === 'broken') return;

  function drawBroadcast(channel) {
    const broadcast = document.createElement('div');
    broadcast.textContent = `Stand-in stream: twitch.tv/${channel}`;
    Object.assign(broadcast.style, {
      position: 'fixed',
      inset: '0',
      display: 'grid',
      placeItems: 'center',
      background: 'radial-gradient(circle at 70% 20%, #6d28d9, #18122b 75%)',
      color: '#ffffff',
      font: '600 4.5vw system-ui, sans-serif',
    });
    return broadcast;
  }

  class Player extends EventTarget {
    static READY = 'ready';
    static ONLINE = 'online';
    static OFFLINE = 'offline';
    static ENDED = 'ended';
    static PLAYING = 'playing';
    static PLAYBACK_BLOCKED = 'playbackBlocked';

    constructor(elementId, { channel, parent }) {
      super();
      if (!parent?.includes(window.location.hostname)) {
        throw new Error(`Invalid parent "${parent}": expected to include ${window.location.hostname}`);
      }
      const isOnline = mode === 'online';
      if (isOnline) document.getElementById(elementId).append(drawBroadcast(channel));
      setTimeout(() => {
        this.dispatchEvent(new Event(Player.READY));
        this.dispatchEvent(new Event(isOnline ? Player.ONLINE : Player.OFFLINE));
      });
    }
  }

  window.Twitch = { Player };
})();
