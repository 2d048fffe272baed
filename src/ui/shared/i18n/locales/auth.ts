export const authMessages = { en: {}, fr: {}, es: {} };
