export { ShipmentScreen as default } from '~/features/lots/shipments/shipment-screen';
