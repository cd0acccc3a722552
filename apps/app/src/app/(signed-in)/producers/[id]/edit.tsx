export { EditProducerScreen as default } from '~/features/producers/producer-form-screen';
