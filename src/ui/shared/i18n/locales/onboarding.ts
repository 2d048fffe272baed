export const onboardingMessages = { en: {}, fr: {}, es: {} };
