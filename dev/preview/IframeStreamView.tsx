import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { StreamViewProps } from '@platform/services';

export function IframeStreamView({ ref, url, onMessage }: StreamViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: data => iframeRef.current?.contentWindow?.postMessage(data, new URL(url).origin),
  }));

  const handleMessage = useEffectEvent(({ source, data }: MessageEvent<unknown>) => {
    if (source === iframeRef.current?.contentWindow && typeof data === 'string') onMessage(data);
  });

  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <iframe
      ref={iframeRef}
      src={url}
      title="Stream player"
      allow="autoplay; fullscreen"
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
