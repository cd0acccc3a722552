export { RecallsScreen as default } from '~/features/lots/recalls/recalls-screen';
