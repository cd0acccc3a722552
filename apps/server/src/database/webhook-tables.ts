import type { Delivery, Webhook } from '@trace/domain/base/webhooks';
import type { Generated } from 'kysely';

type Filled<Row, Keys extends keyof Row> = Omit<Row, Keys> & { [Key in Keys]: Generated<Row[Key]> };

export interface WebhookTables {
  webhooks: Filled<Webhook, 'created_at' | 'is_gone'> & {
    org_id: string;
    secret: string;
    ended_at: string | null;
  };
  webhook_deliveries: Filled<Delivery, 'state' | 'due_at' | 'attempts'> & {
    org_id: string;
    webhook_id: string;
    body: string;
  };
}
