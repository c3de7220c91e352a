import * as z from 'zod';
import { emailSchema, optionalText, requiredText, timeSchema } from './input';
import { storageKeySchema } from './media';
import { subjectSchema } from './subjects';

/** Documents, contacts and tasks are on a vessel or a port, never on a list. */
export const recordSubjectSchema = subjectSchema.extend({
  subjectType: subjectSchema.shape.subjectType.exclude(['list']),
});
export type RecordSubject = z.infer<typeof recordSubjectSchema>;

export const recordSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  subjectType: recordSubjectSchema.shape.subjectType,
  subjectId: z.string(),
});

export const documentSchema = recordSchema.extend({
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  storageKey: z.string(),
  uploadedBy: z.string(),
  createdAt: timeSchema,
});
export type TeamDocument = z.infer<typeof documentSchema>;

export const documentNameSchema = z.object({ fileName: requiredText(400, 'Enter a file name') });

export const newDocumentSchema = recordSubjectSchema.extend({
  storageKey: storageKeySchema,
  fileName: documentNameSchema.shape.fileName.optional().describe("By default, the upload's own"),
});

export const contactSchema = recordSchema.extend({
  name: z.string(),
  role: z.string(),
  phone: z.string(),
  email: z.string(),
});
export type Contact = z.infer<typeof contactSchema>;

/** What a phone dials for "+31 (0)10 252-1010 ext. 4". Nothing, if the text is not one number. */
export function dialString(phone: string): string | undefined {
  const [, number, extension] =
    /^(\(?\+?[\d\s().\-‐-–/]+?)(?:,?\s*(?:ext\.?|x)\s*(\d+))?$/i.exec(phone) ?? [];
  const international = /^\(?(\+|00)/.test(phone);
  const digits = (international ? number?.replace('(0)', '') : number)?.replace(/[^\d+]/g, '');
  if (!digits || !/^\+?\d{3,17}$/.test(digits)) return undefined;
  return extension ? `${digits},${extension}` : digits;
}

const phoneSchema = optionalText(40)
  // Numbers copied from an address book come wrapped in invisible direction marks.
  .overwrite(phone => phone.replace(/[\u200e\u200f\u202a-\u202e]/g, ''))
  .refine(phone => !phone || dialString(phone), 'Enter one phone number, such as +31 10 252 1010');

export const contactDetailsSchema = z.object({
  name: requiredText(120, 'Enter a name'),
  role: optionalText(120).default(''),
  phone: phoneSchema.default(''),
  email: optionalText(254)
    .refine(email => !email || emailSchema.safeParse(email).success, 'Enter a valid e-mail address')
    .default(''),
});
export type ContactDetails = z.output<typeof contactDetailsSchema>;

export const newContactSchema = recordSubjectSchema.extend(contactDetailsSchema.shape);
