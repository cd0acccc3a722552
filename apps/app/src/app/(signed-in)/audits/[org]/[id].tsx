export { AuditedProducerScreen as default } from '~/features/certification/audits/audited-producer-screen';
