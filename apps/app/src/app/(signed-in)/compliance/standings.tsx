export { BulkStandingsScreen as default } from '~/features/certification/certificates/bulk-standings-screen';
