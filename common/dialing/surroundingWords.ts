// "Tel/Fax:", "Phone #:" or "Line 2:".
const LABEL_WITH_COLON = /^\p{L}[^\d+:]*\d?\s?:/u;

// "Call me on", "Phone #" or an emoji. A web or email address is no label, nor is a letter that
// touches the first digit, which is more likely a mistyped digit.
const LEADING_WORDS =
  /^(?:[^\d+*#/@=]*[^\d+*#/@=a-z]|\p{L}[^\d+*#/@=]*#\s?)(?=[\d+])|^\p{L}+(?=\+)/iu;

// One full stop ends a sentence. Several mean that the number was cut short, so they stay.
const CLOSING_PUNCTUATION = /(?:[\s!?"'>\p{Pi}\p{Pf}\p{Extended_Pictographic}]|(?<!\.)\.)+$/u;
const BRACKETED_NOTE = /\s?[([]\p{L}[^\d()[\]]*[)\]]$/u;
const SPREADSHEET_DECIMAL = /^(\d+)\.00?$/;

// Words in capitals may spell the rest of the number, so they are not taken for a remark.
const TRAILING_WORDS = /([\d#)])[.,;]?\s[\s-]*(?![A-Z\s-]+$)\p{L}\D*$/u;

/** Drops what a paste brings along before the number, and a note in brackets after it. */
export function withoutLabels(text: string): string {
  return text
    .replace(LABEL_WITH_COLON, '')
    .replace(LEADING_WORDS, '')
    .replace(CLOSING_PUNCTUATION, '')
    .replace(BRACKETED_NOTE, '')
    .replace(SPREADSHEET_DECIMAL, '$1');
}

export function withoutTrailingWords(text: string): string {
  return text.replace(TRAILING_WORDS, '$1');
}
