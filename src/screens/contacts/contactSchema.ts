import type { Contact } from '@farline/common/api/documents';
import { MAX_CONTACT_NAME_LENGTH } from '@farline/common/api/limits';
import { formatPhoneNumber, parseDialInput } from '@farline/common/dialing';
import { findRoomSlug } from '@farline/common/links';
import { characterCount, cleanName } from '@farline/common/names';
import type { TFunction } from 'i18next';
import { z } from 'zod/v4';

/** A contact's number as text that the dialer reads back the same, extension included. */
export function dialTextOf({
  phoneE164,
  postDial,
}: Pick<Contact, 'phoneE164' | 'postDial'>): string {
  const mark = /^[^,;]/.test(postDial) ? ' x' : '';

  return formatPhoneNumber(phoneE164 ?? '') + mark + postDial;
}

/** Reads the form's phone and link with the same code as the dialer and the Calls tab. */
export function contactSchema(region: string, t: TFunction) {
  return z
    .object({
      name: z.string(),
      phone: z.string().trim(),
      link: z.string().trim(),
      favourite: z.boolean(),
    })
    .transform(({ phone, link, favourite, ...typed }, context) => {
      const refuse = (field: string, message: string) =>
        context.addIssue({ code: 'custom', path: [field], message });

      const name = cleanName(typed.name);
      const dialed = parseDialInput(phone, region);
      const number = dialed.kind === 'number' ? dialed : null;
      const roomSlug = findRoomSlug(link);

      if (name === '' || characterCount(name) > MAX_CONTACT_NAME_LENGTH)
        refuse('name', t('contacts.nameNeeded'));
      if (phone && dialed.kind !== 'number') refuse('phone', t(`errors.${dialed.kind}-number`));
      if (link && !roomSlug) refuse('link', t('rooms.notALink'));
      if (!phone && !link) refuse('phone', t('contacts.phoneOrRoom'));

      return {
        name,
        phoneE164: number?.e164 ?? null,
        postDial: number?.postDial ?? '',
        roomSlug,
        favourite,
      };
    });
}
