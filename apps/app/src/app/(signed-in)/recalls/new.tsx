export { NewRecallScreen as default } from '~/features/lots/recalls/new-recall-screen';
