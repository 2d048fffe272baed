export const leaguesMessages = { en: {}, fr: {}, es: {} };
