export { ExceptionsScreen as default } from '~/features/certification/exceptions/exceptions-screen';
