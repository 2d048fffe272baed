export const notificationsMessages = { en: {}, fr: {}, es: {} };
