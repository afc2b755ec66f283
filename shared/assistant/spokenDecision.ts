const POLITE_WORDS = /\b(?:please|thanks|thank you|um+|uh+|oh|actually|alcove)\b/g;
const CONFIRM_PHRASES =
  /^(?:(?:yes|yeah|yep|yup|sure|ok|okay|confirm(?:ed| it| that)?|correct|go ahead|do it|add it|save it|sounds good|looks good|that's right|perfect) )+$/;
const CANCEL_PHRASES =
  /^(?:(?:no|nope|nah|cancel(?: it| that)?|never ?mind|forget (?:it|that)|scratch that|stop|don't) )+$/;

/**
 * Reads an answer to an open card. The whole of `text` must be the answer, so "yes but at 4" and
 * "cancel the dentist" return undefined and go to the assistant as messages.
 */
export function parseSpokenDecision(text: string): 'confirm' | 'cancel' | undefined {
  const words = text
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(POLITE_WORDS, '')
    .match(/[\p{L}\d']+/gu);
  const phrase = `${words?.join(' ') ?? ''} `;
  if (CONFIRM_PHRASES.test(phrase)) return 'confirm';
  return CANCEL_PHRASES.test(phrase) ? 'cancel' : undefined;
}
