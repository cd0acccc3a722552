export { ProducersScreen as default } from '~/features/producers/producers-screen';
