import * as z from 'zod';

/** What a note, document, contact, task or rule is about. */
export const subjectSchema = z.object({
  subjectType: z.enum(['vessel', 'port', 'list']),
  subjectId: z
    .union([z.string().trim().min(1).max(64), z.int().transform(String)])
    .describe("A vessel's id, a port's locode or a list's id"),
});
export type Subject = z.infer<typeof subjectSchema>;
export type SubjectType = Subject['subjectType'];

export interface NamedSubject extends Subject {
  subjectName: string;
}
