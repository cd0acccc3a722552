export { ProducerScreen as default } from '~/features/producers/producer-screen';
