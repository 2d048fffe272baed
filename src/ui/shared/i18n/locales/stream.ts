export const streamMessages = { en: {}, fr: {}, es: {} };
