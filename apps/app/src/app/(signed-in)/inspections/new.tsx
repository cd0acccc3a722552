export { RunnerScreen as default } from '~/features/certification/inspections/runner-screen';
