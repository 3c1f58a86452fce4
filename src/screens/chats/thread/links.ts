export interface TextSegment {
  text: string;
  /** Set for a web link. It is always http or https. */
  url?: string;
}

// Punctuation at the end of a link belongs to the sentence, unless it closes a bracket of the link.
const LINK_PATTERN =
  /(\b(?:https?:\/\/|www\.)(?:[^\s<>"«»()]|\([^\s()]*\))*(?:[^\s<>"«»().,:;!?'…]|\([^\s()]*\)))/i;

export function splitLinks(text: string): TextSegment[] {
  // With one capturing group, `split` puts the matches at the odd indexes.
  return text
    .split(LINK_PATTERN)
    .map((part, index) =>
      index % 2 === 0
        ? { text: part }
        : { text: part, url: /^www\./i.test(part) ? `https://${part}` : part },
    )
    .filter(segment => segment.text);
}
