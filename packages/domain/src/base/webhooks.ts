import { z } from 'zod';
import { coded, expecting } from '../engine/input.ts';

function isPlainAddress(text: string): boolean {
  const url = z.url({ protocol: /^https?$/ }).safeParse(text).success && new URL(text);
  return url && !url.username && !url.password;
}

export const webhookInput = z.strictObject({
  url: z
    .string()
    .trim()
    .max(2000)
    .regex(/^[!-~]*$/, expecting('web_address'))
    .refine(isPlainAddress, coded('webhook_address_invalid')),
  records: z
    .array(z.string().regex(/^\w{1,60}$/))
    .min(1)
    .max(200)
    .describe('The kinds of record to announce, as under /api.'),
});

export interface Webhook {
  id: string;
  url: string;
  records: string[];
  created_at: string;
  /** Its receiver answered 410, so nothing more is sent. */
  is_gone: boolean;
}

/** Why an attempt got no answer. */
export type WebhookFailure = 'address_refused' | 'no_answer';

export interface Attempt {
  at: string;
  status?: number;
  failure?: WebhookFailure;
}

export interface Delivery {
  id: string;
  type: string;
  created_at: string;
  state: 'waiting' | 'delivered' | 'failed';
  due_at: string | null;
  attempts: Attempt[];
}
