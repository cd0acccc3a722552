export { LotScreen as default } from '~/features/lots/lot-screen';
