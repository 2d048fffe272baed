export const accountMessages = { en: {}, fr: {}, es: {} };
