export const calendarMessages = { en: {}, fr: {}, es: {} };
