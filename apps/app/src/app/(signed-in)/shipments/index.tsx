export { ShipmentsScreen as default } from '~/features/lots/shipments/shipments-screen';
