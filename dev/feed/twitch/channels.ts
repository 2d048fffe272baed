/** The unofficial streams of every match that has a channel. */
export const CO_STREAMS = [
  { channel: 'sample_fr', language: 'fr' },
  { channel: 'sample_es', language: 'es' },
  { channel: 'sample_ko', language: 'ko' },
];
