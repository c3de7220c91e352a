import * as z from 'zod';
import { emailSchema, requiredText, timeSchema } from './input';

export const roleSchema = z.enum(['admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', member: 'Member' };

export const teamSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: timeSchema,
  memberRoles: z.record(z.string(), roleSchema),
});
export type Team = z.infer<typeof teamSchema>;

export const teamNameSchema = z.object({ name: requiredText(80, 'Enter a team name') });

export const teamMemberSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  joinedAt: timeSchema,
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const newInviteSchema = z.object({ email: emailSchema, role: roleSchema.default('member') });
export type NewInvite = z.output<typeof newInviteSchema>;

export const inviteSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  email: z.string(),
  role: roleSchema,
  invitedByName: z.string(),
  expiresAt: timeSchema,
});
export type Invite = z.infer<typeof inviteSchema>;
