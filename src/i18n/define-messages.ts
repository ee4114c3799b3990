export type Language = 'en' | 'zh-Hans';

/** The keys of the English messages, without the singular forms, which Chinese does not have. */
type ChineseMessages<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : ChineseMessages<English[Key]>;
};

/** Declares one i18next namespace. A key that either language lacks is a type error. */
export function defineMessages<English>(messages: {
  en: English;
  'zh-Hans': NoInfer<ChineseMessages<English>>;
}): typeof messages {
  return messages;
}
