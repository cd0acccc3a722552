export { RecallScreen as default } from '~/features/lots/recalls/recall-screen';
