export { Gate as default } from '~/shell/gate';
