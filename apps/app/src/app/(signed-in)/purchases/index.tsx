export { PurchasesScreen as default } from '~/features/lots/purchases-screen';
