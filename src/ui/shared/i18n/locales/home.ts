export const homeMessages = { en: {}, fr: {}, es: {} };
