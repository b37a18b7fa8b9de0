import { z } from 'zod';
import { emailSchema } from '../accounts/account-schemas';
import { idSchema, siteTimeSchema, timeSchema } from '../api/field-schemas';

const invitationStateSchema = z.enum(['pending', 'accepted', 'declined', 'revoked']);
export type InvitationState = z.infer<typeof invitationStateSchema>;

/** A machine has at most one invitation in these states for each address. */
export const OPEN_INVITATION_STATES: InvitationState[] = ['pending', 'accepted'];

export const invitationRequestSchema = z.object({
  email: emailSchema,
  machineIds: z.array(idSchema).min(1, 'Choose at least one machine.').max(500),
});
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;

/** An invitation as the machine's team sees it. `technician` is set once it is accepted. */
export const invitationSchema = z.object({
  id: idSchema,
  machineId: idSchema,
  email: z.string(),
  state: invitationStateSchema,
  createdAt: siteTimeSchema,
  technician: z
    .object({ id: idSchema, name: z.string(), company: z.string(), certificationNo: z.string().nullable() })
    .nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const teamSchema = z.object({
  owner: z.object({ name: z.string(), company: z.string(), email: z.string() }),
  /** Accepted invitations and, for the owner, pending ones. */
  invitations: z.array(invitationSchema),
});
export type Team = z.infer<typeof teamSchema>;

/** A pending invitation as its recipient sees it. `machine` is null until the address is verified. */
export const receivedInvitationSchema = z.object({
  id: idSchema,
  company: z.string(),
  createdAt: timeSchema,
  machine: z
    .object({ id: idSchema, nickname: z.string(), siteName: z.string(), model: z.string() })
    .nullable(),
});
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;
