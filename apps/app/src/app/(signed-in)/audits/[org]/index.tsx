export { AuditScreen as default } from '~/features/certification/audits/audit-screen';
