// The app speaks and listens in English, whatever the phone's language.
const FALLBACK_LOCALE = 'en-GB';

// The variants that both platforms' engines support. iOS also reports others, such as en-FI.
const SUPPORTED_LOCALE_PATTERN = /^en-(AU|CA|GB|IE|IN|NZ|US|ZA)/;

export function getSpeechLocale(): string {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return SUPPORTED_LOCALE_PATTERN.exec(locale)?.[0] ?? FALLBACK_LOCALE;
}
