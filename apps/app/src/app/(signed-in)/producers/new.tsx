export { ProducerForm as default } from '~/features/producers/producer-form-screen';
