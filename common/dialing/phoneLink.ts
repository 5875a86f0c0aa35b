import { plainText } from './plainText';

const SCHEME = /^[<"']?(?:tel|telprompt|callto):\/{0,2}/i;
const QUERY_OR_END = /\/?(?:\?.*)?[>"']?$/;
const PARAMETER = /;([a-z][a-z-]*)(?:=([^;]*))?(?=;|$)/gi;

function percentDecoded(text: string): string | null {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

/**
 * Rewrites a `tel:` or `callto:` link (RFC 3966) as a person would type it, and leaves other text
 * alone. Null for a link that is broken, or whose number holds only inside a private exchange.
 */
export function unwrapPhoneLink(text: string): string | null {
  if (!SCHEME.test(text)) return text;

  const body = percentDecoded(text.replace(SCHEME, '').replace(QUERY_OR_END, ''));
  if (body === null) return null;

  const parameters = new Map(
    Array.from(body.matchAll(PARAMETER), ([, name = '', value]) => [name.toLowerCase(), value])
  );
  const number = plainText(body.replace(PARAMETER, ''));
  const context = number.startsWith('+') ? undefined : parameters.get('phone-context');
  if (context && !context.startsWith('+')) return null;

  const extension = parameters.get('ext');
  const postDial = parameters.get('postd');

  return [context, number, extension && ` x${extension}`, postDial && `,${postDial}`].join('');
}
