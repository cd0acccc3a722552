export { PlotsMapScreen as default } from '~/features/plots/plots-map-screen';
