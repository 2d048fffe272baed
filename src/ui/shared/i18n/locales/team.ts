export const teamMessages = { en: {}, fr: {}, es: {} };
