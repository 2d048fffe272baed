import { createContext, use, type ComponentType, type Ref } from 'react';

import type { PushChannel } from './pushChannel';

export interface StreamViewHandle {
  /** Dispatches a `message` event in the page. */
  postMessage(data: string): void;
}

export interface StreamViewProps {
  ref?: Ref<StreamViewHandle>;
  /** The API's page that hosts the player. */
  url: string;
  /** Receives each message that the page posts. Any frame can post, so `data` needs validation. */
  onMessage(data: string): void;
  /** Called when the page fails to load or its process ends. */
  onFailure(): void;
}

export interface StreamingResponse {
  ok: boolean;
  status: number;
  body: ReadableStream<Uint8Array> | null;
}

/** What the app needs from the device. The entry point builds the services and passes them to `createApp`. */
export interface Services {
  /** The API's address, without a trailing slash. */
  apiBaseUrl: string;
  linkPrefixes: string[];
  pushChannel: PushChannel;
  /** Fills its parent. */
  StreamView: ComponentType<StreamViewProps>;
  /** A `fetch` whose response body can be read while it arrives. */
  fetchStream(
    url: string,
    options: { headers: Record<string, string>; signal: AbortSignal },
  ): Promise<StreamingResponse>;
}

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesProvider');
  return services;
}
