export { PlotsScreen as default } from '~/features/plots/plots-screen';
