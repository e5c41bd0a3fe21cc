import type { AuditAction } from '@insurance/domain/audit';
import type { Generated } from 'kysely';

export interface AuditTables {
  audit_log: {
    id: Generated<string>;
    at: Date;
    action: AuditAction;
    staff_id: string | null;
    customer_id: string | null;
    subject_id: string | null;
  };
}
