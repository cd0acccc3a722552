export { StartProcessScreen as default } from '~/features/lots/processes/start-process-screen';
