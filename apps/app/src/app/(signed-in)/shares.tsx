export { SharesScreen as default } from '~/features/certification/audits/shares-screen';
