export { ProcessScreen as default } from '~/features/lots/processes/process-screen';
