import * as z from 'zod';
import { idSchema, optionalText, timeSchema } from './input';
import { storageKeySchema } from './media';
import { subjectSchema } from './subjects';

export const MAX_NOTE_CHARS = 5000;
export const MAX_NOTE_PHOTOS = 10;
export const EMPTY_NOTE = 'Write something or add a photo';

export const noteIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, "A note's id is up to 64 letters, digits and dashes, such as a UUID");

export const noteSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  subjectType: subjectSchema.shape.subjectType,
  subjectId: z.string(),
  subjectName: z.string(),
  subjectDeleted: z.boolean().describe('The note is on a list that has since been deleted'),
  authorId: z.string(),
  authorName: z.string(),
  text: z.string(),
  photoKeys: z.array(z.string()),
  taskTitle: z.string().nullable().describe('The task that this note completed'),
  createdAt: timeSchema.describe('When it was written'),
  receivedAt: timeSchema.describe('When it reached the server'),
  editedAt: timeSchema.nullable(),
});
export type Note = z.infer<typeof noteSchema>;

export const noteTextSchema = optionalText(MAX_NOTE_CHARS);

const photoKeysSchema = z
  .array(storageKeySchema)
  .max(MAX_NOTE_PHOTOS, `A note can have at most ${MAX_NOTE_PHOTOS} photos`);

export const newNoteSchema = subjectSchema
  .extend({
    id: noteIdSchema.optional().describe('The same id again gives the same note'),
    text: noteTextSchema.default(''),
    photoKeys: photoKeysSchema.default([]),
    createdAt: timeSchema.optional().describe('When it was written, if that was before now'),
    taskId: idSchema.optional().describe('A task that this note completes'),
  })
  .refine(({ text, photoKeys, taskId }) => text || photoKeys.length > 0 || taskId, EMPTY_NOTE);
export type NewNote = z.output<typeof newNoteSchema>;

export const noteChangeSchema = z
  .object({ text: noteTextSchema, photoKeys: photoKeysSchema })
  .partial();
export type NoteChange = z.output<typeof noteChangeSchema>;
