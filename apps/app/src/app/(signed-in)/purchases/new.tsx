export { PurchaseScreen as default } from '~/features/lots/purchase-screen';
