import * as z from 'zod';
import { idSchema, requiredText, timeSchema } from './input';
import { pageOf } from './paging';

export const supportMessageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  position: z.number(),
  agentName: z.string().nullable().describe("Null for the user's own messages"),
  text: z.string(),
  createdAt: timeSchema,
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

export const supportPageSchema = pageOf(supportMessageSchema).extend({
  deskConfigured: z.boolean(),
});
export type SupportPage = z.infer<typeof supportPageSchema>;

export const newSupportMessageSchema = z.object({
  id: idSchema.optional().describe('Sending the same id again adds nothing'),
  text: requiredText(5000, 'Write a message'),
});
export type NewSupportMessage = z.output<typeof newSupportMessageSchema>;

export const supportReplySchema = newSupportMessageSchema.extend({
  agentName: requiredText(80, 'Name the agent').default('Support desk'),
});

export const chatThreadSchema = z.object({
  externalThreadId: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  userId: z.string(),
  userName: z.string(),
  userEmail: z.string().nullable(),
  lastText: z.string(),
  lastAt: timeSchema,
  lastPosition: z.number(),
  awaitingReply: z.boolean(),
});
export type ChatThread = z.infer<typeof chatThreadSchema>;
