/** The same keys as English, less the singular forms, which Korean does not have. */
type InKorean<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : InKorean<English[Key]>;
};

export interface Messages<English> {
  en: English;
  ko: NoInfer<InKorean<English>>;
}

/** A missing or stray translation fails the type check. */
export function defineMessages<const English>(messages: Messages<English>): Messages<English> {
  return messages;
}
