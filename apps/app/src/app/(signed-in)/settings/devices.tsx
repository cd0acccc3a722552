export { DevicesScreen as default } from '~/features/organizations/devices-screen';
