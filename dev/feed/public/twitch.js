// Stands in for https://player.twitch.tv/js/embed/v1.js. The feed server fills in the mode.
(() => {
  const mode = '%TWITCH_MODE%';

  // The preview shows the page in an iframe, which lacks the bridge that the phone's WebView injects.
  window.ReactNativeWebView ??= { postMessage: data => window.parent.postMessage(data, '*') };

  if (mode === 'broken') return;

  function drawBroadcast() {
    const broadcast = document.createElement('div');
    Object.assign(broadcast.style, {
      position: 'fixed',
      inset: '0',
      display: 'grid',
      placeItems: 'center',
      background: 'radial-gradient(circle at 70% 20%, #6d28d9, #18122b 75%)',
      color: '#ffffff',
      textAlign: 'center',
      whiteSpace: 'pre-line',
      font: '600 4vw system-ui, sans-serif',
    });
    return broadcast;
  }

  function parseTime(time) {
    const [, hours, minutes, seconds] = /^(\d+)h(\d+)m(\d+)s$/.exec(time).map(Number);
    return hours * 3600 + minutes * 60 + seconds;
  }

  class Player extends EventTarget {
    static READY = 'ready';
    static ONLINE = 'online';
    static OFFLINE = 'offline';
    static ENDED = 'ended';
    static PLAYING = 'playing';
    static PAUSE = 'pause';
    static PLAYBACK_BLOCKED = 'playbackBlocked';

    #broadcast = drawBroadcast();
    #options;
    #currentSeconds = 0;

    constructor(elementId, options) {
      super();
      const { channel, video, time, parent } = options;
      if (!parent?.includes(window.location.hostname)) {
        throw new Error(`Invalid parent "${parent}": expected to include ${window.location.hostname}`);
      }
      this.#options = options;
      if (video) this.seek(parseTime(time));
      else this.#broadcast.textContent = `Stand-in stream: twitch.tv/${channel}`;

      const hasPicture = video || mode === 'online';
      if (hasPicture) document.getElementById(elementId).append(this.#broadcast);
      setTimeout(() => {
        this.dispatchEvent(new Event(Player.READY));
        if (!video) this.dispatchEvent(new Event(hasPicture ? Player.ONLINE : Player.OFFLINE));
        if (hasPicture) this.play();
      });
    }

    play() {
      this.dispatchEvent(new Event(Player.PLAYING));
    }

    pause() {
      this.dispatchEvent(new Event(Player.PAUSE));
    }

    getCurrentTime() {
      return this.#currentSeconds;
    }

    seek(seconds) {
      const { video, controls = true } = this.#options;
      this.#currentSeconds = seconds;
      const position = new Date(seconds * 1000).toISOString().slice(11, 19);
      const controlsText = controls ? '\nwith its title and length' : '';
      this.#broadcast.textContent = `Video ${video}\nStand-in replay at ${position}${controlsText}`;
    }
  }

  window.Twitch = { Player };
})();
