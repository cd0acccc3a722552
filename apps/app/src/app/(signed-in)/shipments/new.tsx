export { DispatchScreen as default } from '~/features/lots/shipments/dispatch-screen';
