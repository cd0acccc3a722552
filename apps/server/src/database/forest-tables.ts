import type { EuSystem } from '@trace/domain/due-diligence/records';
import type { KeptExport } from '@trace/domain/eudr/reports';
import type { Bounds } from '@trace/domain/farms/plots/geometry';
import type { Generated } from 'kysely';

export type DatasetKind = 'loss' | 'forest' | 'protected';

export interface EudrTables {
  forest_datasets: {
    id: string;
    kind: DatasetKind;
    name: string;
    extent: Bounds | null;
    /** Null for the operator's, which hold for everyone. */
    org_id: string | null;
    bytes: number | null;
    added_at: Generated<string>;
  };
  eu_accounts: { org_id: string; system: EuSystem; username: string; client_id: string; sealed_key: string };
  file_pieces: { file_id: string; position: number; bytes: Uint8Array };
  eudr_exports: Omit<KeptExport, 'at'> & {
    org_id: string;
    lot_id: string;
    user_id: string | null;
    at: Generated<string>;
  };
}
