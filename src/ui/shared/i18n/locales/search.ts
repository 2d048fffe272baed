export const searchMessages = { en: {}, fr: {}, es: {} };
