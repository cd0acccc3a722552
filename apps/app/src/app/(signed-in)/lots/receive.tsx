export { ReceiveScreen as default } from '~/features/lots/receive-screen';
