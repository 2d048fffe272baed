import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { StreamViewProps } from '@platform/services';

export function IframeStreamView({ url, onMessage }: StreamViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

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
