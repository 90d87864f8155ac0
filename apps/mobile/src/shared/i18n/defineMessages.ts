/** Pairs the texts of one feature. The type checker requires the same keys in both languages. */
export function defineMessages<Messages>(messages: { es: Messages; en: NoInfer<Messages> }): {
  es: Messages;
  en: Messages;
} {
  return messages;
}
