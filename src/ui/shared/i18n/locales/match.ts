export const matchMessages = { en: {}, fr: {}, es: {} };
