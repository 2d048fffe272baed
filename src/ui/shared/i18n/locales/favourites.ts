export const favouritesMessages = { en: {}, fr: {}, es: {} };
