export { ProcessesScreen as default } from '~/features/lots/processes/processes-screen';
