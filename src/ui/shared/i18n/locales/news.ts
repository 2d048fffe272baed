export const newsMessages = { en: {}, fr: {}, es: {} };
