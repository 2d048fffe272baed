export const playerMessages = { en: {}, fr: {}, es: {} };
